import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { LOOPBACK_HOST, PORTS, ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import { doc, setDoc, type Firestore } from "firebase/firestore";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { getFirestorePort } from "./firestorePort";

export const SIGNED_OUT = null;

/** Loads the real rules into a project of this test file's own, which is emptied before each test. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  /** The same project through the gRPC proxy, which does not serve the emulator's REST API. */
  let clientEnvironment: RulesTestEnvironment;
  const clients = new Map<string | null, Firestore>();

  beforeAll(async () => {
    const rules = readFileSync(path.join(ROOT_DIRECTORY, "firestore.rules"), "utf8");
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
    clientEnvironment = await initializeTestEnvironment({
      projectId: environment.projectId,
      firestore: { host: LOOPBACK_HOST, port: await getFirestorePort() },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => clientEnvironment.cleanup());

  function getFirestoreAs(userId: string | null) {
    if (!clients.has(userId)) {
      const context = userId
        ? clientEnvironment.authenticatedContext(userId)
        : clientEnvironment.unauthenticatedContext();
      clients.set(userId, context.firestore() as unknown as Firestore);
    }
    return clients.get(userId)!;
  }

  return {
    getFirestoreAs,
    getRefAs: (userId: string | null, documentPath: string) => doc(getFirestoreAs(userId), documentPath),
    /** Writes documents, by path, with the rules off. */
    seedDocuments: (documents: Record<string, object>) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore();
        await Promise.all(Object.entries(documents).map(([key, data]) => setDoc(doc(firestore, key), data)));
      }),
  };
}
