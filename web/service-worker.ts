/// <reference lib="webworker" />

/** offline-plugin.ts adds this to the top of the built file. */
declare const appBuild: {version: string; atOnce: string[]; onDemand: string[]};

const worker = self as unknown as ServiceWorkerGlobalScope;
const cacheName = `app-${appBuild.version}`;
const appFiles = new Set([...appBuild.atOnce, ...appBuild.onDemand]);
const appPage = '/';
/** The API and the pages that the server draws itself. */
const serverPaths =
  /^\/(api|health|sign-in|invite|setup|reset|forgot-password|oidc)(\/|$)/;
/** After this long without an answer, the app starts from its stored page. */
const networkWaitMs = 200;

async function storeApp(): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.addAll([
    new Request(appPage, {cache: 'no-cache', headers: {Accept: 'text/html'}}),
    ...appBuild.atOnce,
  ]);
}

// A new worker waits until the old build's tabs have closed, so those can
// still load their lazy parts.
async function takeOver(): Promise<void> {
  const older = (await caches.keys()).filter(name => name !== cacheName);
  await Promise.all(older.map(name => caches.delete(name)));
  await worker.clients.claim();
}

function stored(path: string): Promise<Response | undefined> {
  return caches.match(path, {cacheName, ignoreVary: true});
}

async function fetchAndStore(event: FetchEvent): Promise<Response> {
  const response = await fetch(event.request);
  if (response.status === 200) {
    const copy = response.clone();
    event.waitUntil(
      caches.open(cacheName).then(cache => cache.put(event.request, copy)),
    );
  }
  return response;
}

/** Asks the network first, so that a new release shows at the next load. */
async function openPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const answer = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>(resolve => setTimeout(resolve, networkWaitMs)),
  ]);
  return answer && answer.status < 500
    ? answer
    : ((await stored(appPage)) ?? fresh);
}

worker.addEventListener('install', event => event.waitUntil(storeApp()));
worker.addEventListener('activate', event => event.waitUntil(takeOver()));
worker.addEventListener('fetch', event => {
  const {request} = event;
  const {origin, pathname} = new URL(request.url);
  const isOurs = origin === worker.location.origin && request.method === 'GET';
  if (!isOurs || serverPaths.test(pathname)) {
    return;
  }
  if (appFiles.has(pathname)) {
    event.respondWith(
      stored(pathname).then(found => found ?? fetchAndStore(event)),
    );
  } else if (request.mode === 'navigate') {
    event.respondWith(openPage(request));
  }
});
