import type { Message } from "@hatchport/domain";
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
} from "firebase/firestore";

/** The rules also refuse a write when their own read of the conversation fails, so one refusal is not final. */
const MAX_ATTEMPTS = 3;

function isRefusal(error: unknown): boolean {
  return ["permission-denied", "invalid-argument"].includes((error as FirestoreError).code);
}

async function existsOnServer(messageRef: DocumentReference): Promise<boolean> {
  try {
    return (await getDocFromServer(messageRef)).exists();
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/** Returns true once `message` is on the server, and false if the server refuses it. Other errors are thrown. */
export async function writeMessage(firestore: Firestore, message: Message): Promise<boolean> {
  const { id, ...fields } = message;
  const messageRef = doc(firestore, "conversations", message.conversationId, "messages", id);
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      await setDoc(messageRef, { ...fields, status: "sent", sentAt: serverTimestamp() });
      return true;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The rules refuse an overwrite, so a refusal can mean that an earlier attempt arrived.
      if (await existsOnServer(messageRef)) return true;
    }
  }
  return false;
}
