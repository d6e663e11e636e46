import { AppError } from "@hatchport/domain";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import type { FileSource, PickerAsset } from "@/types/pickedFile";

import { pickDocuments } from "./pickDocuments";
import { pickLibraryPhotos } from "./pickLibraryPhotos";

async function capturePhoto(): Promise<PickerAsset[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError("photoCameraDenied", "The camera permission is denied");
  const { assets } = await launchCameraAsync({ mediaTypes: ["images"] });
  return (assets ?? []).map(({ uri }) => ({ uri }));
}

/** Opens a system picker. The result is empty on cancel, and can exceed `maxCount` in a file browser. */
export function pickAssets(source: FileSource, maxCount: number): Promise<PickerAsset[]> {
  switch (source) {
    case "camera":
      return capturePhoto();
    case "library":
      return pickLibraryPhotos(maxCount);
    case "documents":
      return pickDocuments(["application/pdf", "image/*"], maxCount);
  }
}
