import { getDocumentAsync } from "expo-document-picker";

import type { PickerAsset } from "@/types/pickedFile";

/** Opens the system's file browser. `mimePatterns` only filters its list; the content is checked later. */
export async function pickDocuments(mimePatterns: string[], maxCount: number): Promise<PickerAsset[]> {
  const { assets } = await getDocumentAsync({ type: mimePatterns, multiple: maxCount > 1, base64: false });
  return assets ?? [];
}

export function pickPhotoDocuments(maxCount: number): Promise<PickerAsset[]> {
  return pickDocuments(["image/*"], maxCount);
}
