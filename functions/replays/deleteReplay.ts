import { getDatabase } from "../common/firestore";
import { getStreamRef, getStreamsRef } from "../live/references";
import type { ServerPorts } from "../ports";
import { updateReplay } from "./replayDocument";

/** Deletes an ended stream with its files, captions and history. The document goes last, so it can be repeated. */
export async function deleteReplay({ recordingStore }: ServerPorts, streamId: string): Promise<void> {
  const streamRef = getStreamRef(streamId);
  await updateReplay(streamId, () => ({ replay: { state: "deleting", updatedAt: Date.now() } }));
  await recordingStore?.removePath(streamId);
  for (const collection of await streamRef.listCollections()) await getDatabase().recursiveDelete(collection);
  await streamRef.delete();
}

/** Deletes every ended stream of `hostId`, with its files. */
export async function removeReplaysOfHost(ports: ServerPorts, hostId: string): Promise<void> {
  const streams = await getStreamsRef()
    .where("hostId", "==", hostId)
    .where("state", "==", "ended")
    .select()
    .get();
  await Promise.all(streams.docs.map(({ id }) => deleteReplay(ports, id)));
}
