// Serves the local MediaStore's photos from Cache Storage.
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/files/`)) {
    event.respondWith(self.caches.match(event.request, { ignoreSearch: true }));
  }
});
