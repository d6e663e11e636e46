import { removeGuests } from "@hatchport/domain";

import type { ServerPorts } from "../ports";
import { cancelScheduledStream, queryHostedStreams } from "./createStream";
import { getStreamsRef } from "./references";
import { endStream } from "./streamLifecycle";
import { updateLiveStream } from "./updateLiveStream";

/** For account deletion: ends the user's live stream, cancels their scheduled ones and frees their seats. */
export async function endStreamsOfUser(ports: ServerPorts, userId: string): Promise<void> {
  const [scheduledStreams, liveStreams] = await Promise.all([
    queryHostedStreams(userId, "scheduled").get(),
    getStreamsRef().where("state", "==", "live").where("stageUserIds", "array-contains", userId).get(),
  ]);
  await Promise.all([
    ...scheduledStreams.docs.map(({ id }) => cancelScheduledStream(userId, id)),
    ...liveStreams.docs.map((snapshot) =>
      snapshot.get("hostId") === userId
        ? endStream(ports, userId, snapshot.id)
        : updateLiveStream(snapshot.id, (stream) => removeGuests(stream, [userId])),
    ),
  ]);
}
