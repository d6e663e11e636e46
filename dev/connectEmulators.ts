import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import type { FirebaseClient } from "@/services/firebase/firebaseClient";

import type { StackPorts } from "./addresses";

/** Must run in the same tick that created `firebase`, before it sends any request. */
export function connectEmulators(firebase: FirebaseClient, host: string, ports: StackPorts): void {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
}
