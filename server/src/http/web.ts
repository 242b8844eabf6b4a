import {extname, relative, sep} from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type {Context} from '../context';
import type {Settings} from '../settings';
import {PUBLIC} from './access';
import type {Api} from './api';

function tileOrigins({TILE_URL}: Settings): string[] {
  const origin = TILE_URL?.match(/^https?:\/\/[^/]+/)?.[0];
  return origin ? [origin.replace('{s}', '*')] : [];
}

/** Serves the browser build. Only these replies are documents, so only they carry a page's headers. */
export async function webRoutes(api: Api, {settings}: Context): Promise<void> {
  const local = ["'self'", 'blob:', 'data:'];
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...local, ...tileOrigins(settings)],
        fontSrc: local,
        connectSrc: local,
        frameSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // Tile servers ask to be told which site is calling.
    referrerPolicy: {policy: 'strict-origin-when-cross-origin'},
    strictTransportSecurity: {includeSubDomains: false},
  });
  await api.register(fastifyStatic, {
    root: settings.WEB_DIR,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const hashed = relative(settings.WEB_DIR, path).startsWith(`assets${sep}`);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  const options = {config: PUBLIC, schema: {hide: true}};
  for (const url of ['/', '/app']) api.get(url, options, (_, reply) => reply.redirect('/app/'));
  api.get<{Params: {'*': string}}>('/app/*', options, ({params: {'*': path}}, reply) =>
    // An address without an extension is one of the app's screens.
    reply.sendFile(extname(path) ? path : 'index.html'),
  );
}
