const MEDIA_URL_PATTERN = /^media:\/\/((inventory|chats|deals)\/([\w-]{1,200})\/[\w-]{1,200})$/;

export interface MediaLocation {
  path: string;
  scope: "inventory" | "chats" | "deals";
  /** The id of the owner, conversation or deal that decides who can read the file. */
  scopeId: string;
}

export function getItemPhotoPath(ownerId: string, fileId: string): string {
  return `inventory/${ownerId}/${fileId}`;
}

export function getChatPhotoPath(conversationId: string, fileId: string): string {
  return `chats/${conversationId}/${fileId}`;
}

export function getDealFilePath(dealId: string, fileId: string): string {
  return `deals/${dealId}/${fileId}`;
}

/** Documents store this URL. It names no vendor and grants no access, and is known before the upload. */
export function toMediaUrl(path: string): string {
  return `media://${path}`;
}

/** Returns undefined when `url` is not the URL of a file in the media store. */
export function parseMediaUrl(url: string): MediaLocation | undefined {
  const match = MEDIA_URL_PATTERN.exec(url);
  if (!match) return undefined;
  const [, path, scope, scopeId] = match;
  return { path, scope: scope as MediaLocation["scope"], scopeId };
}
