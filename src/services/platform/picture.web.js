// expo-image-manipulator resizes in JavaScript here, which holds the page still for seconds.
export const openPicture = async ({ file }) => {
  const bitmap = await createImageBitmap(file);
  return {
    width: bitmap.width,
    height: bitmap.height,
    toJpeg: async ({ width, height }, quality) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high', fillStyle: 'white' });
      pen.fillRect(0, 0, width, height);
      pen.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    close: () => bitmap.close(),
  };
};
