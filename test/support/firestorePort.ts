import "./environment";

import { PORTS } from "@hatchport/dev/stack/settings";

import { startGrpcProxy } from "./grpcProxy";

let firestorePort: Promise<number> | undefined;

/** Returns the port on which this process's clients reach Firestore, by default that of a `startGrpcProxy`. */
export function getFirestorePort() {
  return (firestorePort ??= startGrpcProxy(PORTS.firestore).then((proxy) => proxy.port));
}

/** Connects later clients straight to the emulator, so that timings exclude the proxy. */
export function bypassFirestoreProxy() {
  firestorePort = Promise.resolve(PORTS.firestore);
}
