const MAX_LONG_EDGE = 1600;

export async function resizePicture(blob) {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  await image.decode();
  const scale = Math.min(
    1,
    MAX_LONG_EDGE / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  URL.revokeObjectURL(image.src);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

/** Opens the browser's file chooser and resolves with the chosen files' URIs. */
export function pickPictures() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
    });
    input.onchange = () =>
      resolve([...input.files].map(file => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
