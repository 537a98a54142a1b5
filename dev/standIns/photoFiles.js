async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export function createPhotoFiles({ fileStore, resizePicture }) {
  return {
    importPhoto: async (sourceUri, fileName) =>
      fileStore.writeFile(
        fileName,
        await resizePicture(await readBlob(sourceUri)),
      ),
    writePhoto: async (fileName, bytes) =>
      fileStore.writeFile(fileName, new Blob([bytes], { type: 'image/jpeg' })),
    getFileUri: fileName => fileStore.getFileUri(fileName),
    async createUploadPart(fileName) {
      const blob = await fileStore.readFile(fileName);
      if (!blob) {
        throw new Error(`Photo file ${fileName} does not exist`);
      }
      return new File([blob], fileName);
    },
    listFileNames: async () => fileStore.listFileNames(),
    deleteFile: async fileName => fileStore.deleteFile(fileName),
  };
}
