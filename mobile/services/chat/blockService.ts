import type { Block } from "@hatchport/domain";
import {
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type CollectionReference,
} from "firebase/firestore";

import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { listenToQuery, type Unsubscribe } from "../sync/listen";

export const BLOCKS: LocalCollection<Block> = { name: "blocks", getSortKey: (block) => block.createdAt };

function getBlocksRef(session: Session): CollectionReference {
  return collection(session.firestore, "users", session.userId, "blocks");
}

export function syncBlocks(session: Session): Unsubscribe {
  const publishStatus = (error?: Error): void =>
    session.mirrorStatuses.setState({ [BLOCKS.name]: { phase: error ? "empty" : "complete", error } });
  return listenToQuery<Block>(getBlocksRef(session), {
    next: (blocks) =>
      void session.store.replaceDocuments(BLOCKS, blocks).then(() => publishStatus(), publishStatus),
    error: publishStatus,
  });
}

export function blockUser(session: Session, userId: string): Promise<void> {
  return confirmWrite(session, () =>
    setDoc(doc(getBlocksRef(session), userId), { createdAt: serverTimestamp() }),
  );
}

export function unblockUser(session: Session, userId: string): Promise<void> {
  return confirmWrite(session, () => deleteDoc(doc(getBlocksRef(session), userId)));
}
