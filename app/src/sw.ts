import {clientsClaim} from 'workbox-core';
import {addRoute, cleanupOutdatedCaches, matchPrecache, precache} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

/** The build puts its list of files here. */
declare const self: {__WB_MANIFEST: Parameters<typeof precache>[0]};

const PAGE = 'index.html';
const POLICY = 'content-security-policy';

/** How long a start waits to hear the server's policy. A later answer serves the next start. */
const PATIENCE_MS = 250;

async function fetchPolicy(): Promise<void> {
  const reply = await fetch(PAGE, {method: 'HEAD', cache: 'no-store'});
  const policy = reply.ok && reply.headers.get(POLICY);
  if (policy) await (await caches.open(POLICY)).put(PAGE, new Response(policy));
}

/**
 * The stored page under the server's present policy. The page changes only with a release, but the
 * hosts that it may contact follow the operator's settings.
 */
async function openPage(policyFetched: Promise<void>): Promise<Response> {
  const page = await matchPrecache(PAGE);
  if (!page) return fetch(PAGE);
  await Promise.race([policyFetched, new Promise(resolve => setTimeout(resolve, PATIENCE_MS))]);
  const policy = await caches.match(PAGE, {cacheName: POLICY});
  if (!policy) return page;
  const headers = new Headers(page.headers);
  headers.set(POLICY, await policy.text());
  return new Response(page.body, {headers});
}

clientsClaim();
precache(self.__WB_MANIFEST);
cleanupOutdatedCaches();
registerRoute(
  new NavigationRoute(({event}) => {
    const policyFetched = fetchPolicy().catch(() => undefined);
    event.waitUntil(policyFetched);
    return openPage(policyFetched);
  }),
);
addRoute();
