import { getChatPhotoPath, toMediaUrl, type Language } from "@hatchport/domain";

import type { PickedFile } from "@/types/pickedFile";

import type { Session } from "../session";
import type { UploadRequest } from "./uploadJobs";

interface ChatPhoto {
  conversationId: string;
  fileId: string;
  language: Language;
}

export function createChatPhotoUpload(
  conversationId: string,
  file: PickedFile,
  language: Language,
): UploadRequest {
  return {
    id: file.id,
    kind: "chatPhoto",
    subjectId: conversationId,
    files: [{ path: getChatPhotoPath(conversationId, file.id), file }],
    payload: { conversationId, fileId: file.id, language },
  };
}

/** `fileId` is also the message's `clientId`, so a repeated call sends one message. */
export async function sendUploadedPhoto(
  { outbox }: Session,
  { conversationId, fileId, language }: ChatPhoto,
): Promise<void> {
  const attachmentUrl = toMediaUrl(getChatPhotoPath(conversationId, fileId));
  await outbox.enqueueMessage(conversationId, { kind: "image", body: "", attachmentUrl }, language, fileId);
}
