html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: theme('colors.fill');
}

#root {
  display: flex;
  max-width: 30rem;
  margin: 0 auto;
  background: theme('colors.white');
  box-shadow: 0 0 0 1px theme('colors.grey-tint');
}

#root :focus-visible,
[aria-modal] :focus-visible,
.option:has(:focus-visible) {
  outline: 3px solid theme('colors.heading');
  outline-offset: 2px;
}

#root #on-primary :focus-visible {
  outline-color: theme('colors.white');
}

/* As on a phone, text that fills a row breaks a long word rather than push its neighbours out. */
[dir='auto'].flex-1 {
  min-width: 0;
}

/* A heading takes focus so that screen readers land on it; it is not a control. */
#root [role='heading']:focus,
[aria-modal] [role='heading']:focus {
  outline: none;
}
