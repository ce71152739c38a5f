const [LONGEST_SIDE, THUMB_SIDE] = [1600, 400];
const MOST_BYTES = 400 * 1024;
const QUALITIES = [0.8, 0.65, 0.5, 0.35];
const THUMB_QUALITY = 0.6;

const fitted = ({ width, height }, side) => {
  const scaled = (length) => Math.max(1, Math.round(length * Math.min(1, side / Math.max(width, height))));
  return { width: scaled(width), height: scaled(height) };
};

/** The `full` and `thumb` JPEGs of a picture from `openPicture`. A detailed one gives up quality until it is small. */
export const shrink = async (picture) => {
  let full;
  for (const quality of QUALITIES) {
    full = await picture.toJpeg(fitted(picture, LONGEST_SIDE), quality);
    if (full.length <= MOST_BYTES) break;
  }
  return { full, thumb: await picture.toJpeg(fitted(picture, THUMB_SIDE), THUMB_QUALITY) };
};
