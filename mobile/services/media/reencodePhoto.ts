import { getStoredPhotoSize, type MediaType } from "@hatchport/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.82;

/**
 * Writes a downsized, upright copy of a photo and returns its URI. Only pixels are encoded, so the copy
 * has no metadata. Rejects when the platform cannot decode the photo.
 */
export async function reencodePhoto(uri: string, mime: MediaType): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const storedSize = getStoredPhotoSize(image);
    if (storedSize.width < image.width) {
      image = await context.resize(storedSize).renderAsync();
      nativeObjects.push(image);
    }
    // JPEG would turn the transparent background of a PNG black.
    const format = mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
