/** Returns a file store on the Cache API, with an object URL for each file. */
export async function openFileStore() {
  const cache = await caches.open('photos');
  const urisByFileName = new Map();

  async function readFile(fileName) {
    const response = await cache.match(`/${fileName}`);
    return response?.blob();
  }

  for (const request of await cache.keys()) {
    const fileName = new URL(request.url).pathname.slice(1);
    urisByFileName.set(fileName, URL.createObjectURL(await readFile(fileName)));
  }

  return {
    readFile,
    async writeFile(fileName, blob) {
      await cache.put(`/${fileName}`, new Response(blob));
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },
    async deleteFile(fileName) {
      urisByFileName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    listFileNames: () => [...urisByFileName.keys()],
    getFileUri: fileName => urisByFileName.get(fileName),
  };
}
