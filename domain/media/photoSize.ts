/** A limit on area instead of edge length keeps a long screenshot of a bank transfer legible. */
const MAX_PHOTO_PIXELS = 2_500_000;

export interface PhotoSize {
  width: number;
  height: number;
}

/** Returns the size at which a photo is stored. It keeps the aspect ratio and never enlarges. */
export function getStoredPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, Math.sqrt(MAX_PHOTO_PIXELS / (width * height)));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}
