import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

import type { PickerAsset } from "@/types/pickedFile";

import { pickPhotoDocuments } from "./pickDocuments";

/** Opens the photo library, or the document picker when the user has denied access to the library. */
export async function pickLibraryPhotos(maxCount: number): Promise<PickerAsset[]> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return pickPhotoDocuments(maxCount);
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? undefined }));
}
