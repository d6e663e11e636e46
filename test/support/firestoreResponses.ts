import path from "node:path";

import { loadSync } from "protobufjs";

export const RESPONSE_TYPES = loadSync(path.join(__dirname, "firestoreResponses.proto"));
const ListenResponse = RESPONSE_TYPES.lookupType("ListenResponse");

/** A message with another one's bytes inside can have a valid length, but does not encode back to itself. */
export function isIntactListenResponse(message: Buffer) {
  try {
    return message.equals(ListenResponse.encode(ListenResponse.decode(message)).finish());
  } catch {
    return false;
  }
}
