import type { Image } from 'react-native-nitro-image';

const JPEG_QUALITY = 80;

/** Writes a temporary file with upright pixels, so that no reader needs its EXIF data. */
export async function saveScaledJpeg(
  image: Image,
  maxEdgePx: number,
): Promise<{ height: number; path: string; width: number }> {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  // On iOS, resizing is what applies the orientation, so it also runs at scale 1.
  const scaledImage = await image.resizeAsync(width, height);
  const path = await scaledImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  return { height, path, width };
}
