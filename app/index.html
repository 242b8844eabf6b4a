<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0E64D3" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Accessibility Audit</title>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/src/main.web.tsx"></script>
  </body>
</html>
