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
      // Chromium's toBlob waits for the page to be idle, which can take seconds for each picture.
      const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
      return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    },
    close: () => bitmap.close(),
  };
};
