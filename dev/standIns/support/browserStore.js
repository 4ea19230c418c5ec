// Named text stores on the Cache API. localStorage is not used, because async-storage lists all its keys.
export function createBrowserStore(storeName) {
  return {
    async get(key) {
      const cache = await caches.open(storeName);
      const response = await cache.match(`/${key}`);
      return response ? response.text() : null;
    },

    async set(key, text) {
      const cache = await caches.open(storeName);
      await cache.put(`/${key}`, new Response(text));
    },

    async remove(key) {
      const cache = await caches.open(storeName);
      await cache.delete(`/${key}`);
    },

    async getKeys() {
      const cache = await caches.open(storeName);
      const requests = await cache.keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
}

export function deleteBrowserStore(storeName) {
  return caches.delete(storeName);
}
