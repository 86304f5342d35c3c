// Keeps one whole build of the web app, so that it opens with no connection.
// write-service-worker.js puts BUILD (its version and files) in front of this.
/* global BUILD */
const CACHE = `app-${BUILD.version}`;
const PAGE = '/index.html';
const FILES = new Set(
  BUILD.files.map((file) => new URL(file, self.location).pathname),
);

// A new build waits until the old one's tabs are closed, because they may still need its chunks.
self.addEventListener('install', (event) =>
  event.waitUntil(
    caches.open(CACHE).then((cache) => cache.addAll(BUILD.files)),
  ),
);

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || request.method !== 'GET') return;
  if (FILES.has(pathname)) event.respondWith(kept(pathname, request));
  else if (request.mode === 'navigate' && !pathname.startsWith('/api/'))
    event.respondWith(kept(PAGE, request));
});

async function takeOver() {
  const stale = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(stale.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function kept(path, request) {
  const cache = await caches.open(CACHE);
  return (await cache.match(path, { ignoreVary: true })) ?? fetch(request);
}
