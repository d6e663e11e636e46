import "./environment";

import { randomUUID } from "node:crypto";

import { FIREBASE_OPTIONS } from "@hatchport/dev/addresses";
import { connectEmulators } from "@hatchport/dev/connectEmulators";
import { SEED_PASSWORD, type TraderAccount } from "@hatchport/dev/seed/traders";
import { createUserConnection } from "@hatchport/dev/server/client";
import { DEV_SERVER_URL, LOOPBACK_HOST, PORTS } from "@hatchport/dev/stack/settings";
import { deleteApp, initializeApp } from "firebase/app";
import { initializeAuth, signInWithEmailAndPassword } from "firebase/auth";
import { disableNetwork, initializeFirestore, setLogLevel } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

import { createConnectivity } from "@/services/connectivity/connectivityStore";
import { createSession, startSession } from "@/services/session";
import { LocalStore } from "@/services/storage/localStore";
import type { SqlDatabase } from "@/services/storage/sqlDatabase";

import { createAccount } from "./accounts";
import { getFirestorePort } from "./firestorePort";
import { createTestMediaStore } from "./mediaStore";
import { createMemoryDatabase } from "./sqlite";

setLogLevel("silent");

export type Client = Awaited<ReturnType<typeof startClient>>;

interface ClientOptions {
  database?: SqlDatabase;
  isOnline?: boolean;
  firestorePort?: number;
}

const stopFunctions = new Set<() => Promise<void>>();

/** Runs the app's own services in Node, as one device. Passing a stopped client's `database` restarts it. */
export async function startClient(
  account: TraderAccount,
  { database = createMemoryDatabase(), isOnline = true, firestorePort }: ClientOptions = {},
) {
  const ports = { ...PORTS, firestore: firestorePort ?? (await getFirestorePort()) };
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: initializeAuth(app),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, LOOPBACK_HOST, ports);
  await signInWithEmailAndPassword(firebase.auth, account.email, SEED_PASSWORD);

  const connection = createUserConnection(DEV_SERVER_URL, firebase.auth);
  const session = createSession({
    ...firebase,
    userId: account.id,
    store: await LocalStore.open(database, account.id),
    connectivity: createConnectivity(),
    mediaStore: createTestMediaStore(connection),
    createId: randomUUID,
  });

  async function setOnline(value: boolean) {
    if (!value) await disableNetwork(firebase.firestore);
    session.connectivity.setState({ isOnline: value });
  }

  if (!isOnline) await setOnline(false);
  const stopSession = startSession(session);

  async function stop() {
    if (!stopFunctions.delete(stop)) return;
    stopSession();
    await deleteApp(app);
  }

  stopFunctions.add(stop);
  return Object.assign(session, { account, database, connection, setOnline, stop });
}

/** Creates a new trader and signs them in. The result is a `Session`. */
export async function createClient(overrides: Partial<TraderAccount> = {}) {
  return startClient(await createAccount(overrides));
}

export async function stopAllClients() {
  await Promise.all([...stopFunctions].map((stop) => stop()));
}
