import { sendDealCommand } from "../deals/dealCommands";
import type { Session } from "../session";
import { sendUploadedPhoto } from "./photoMessage";

/** What each kind of upload job does once its files are stored. A finisher can run more than once. */
const UPLOAD_FINISHERS = {
  chatPhoto: sendUploadedPhoto,
  dealCommand: sendDealCommand,
} satisfies Record<string, (session: Session, payload: never) => Promise<unknown>>;

type Finishers = typeof UPLOAD_FINISHERS;

/** An item already holds the URLs of its photos, so `itemPhoto` has no finisher. */
export type UploadPurpose =
  | { [Kind in keyof Finishers]: { kind: Kind; payload: Parameters<Finishers[Kind]>[1] } }[keyof Finishers]
  | { kind: "itemPhoto" };

export async function finishUpload(session: Session, purpose: UploadPurpose): Promise<void> {
  if (purpose.kind !== "itemPhoto") await UPLOAD_FINISHERS[purpose.kind](session, purpose.payload as never);
}
