import { decodeDocument } from "@hatchport/domain";
import { getFirestore, Timestamp, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";

import { getAdminApp } from "./adminApp";

let database: Firestore | undefined;

export function getDatabase(): Firestore {
  if (!database) {
    database = getFirestore(getAdminApp());
    database.settings({ ignoreUndefinedProperties: true });
  }
  return database;
}

/** Returns the decoded document, or undefined when it does not exist. */
export function decodeSnapshot<Document>(snapshot: DocumentSnapshot): Document | undefined {
  return snapshot.exists ? decodeDocument<Document>(snapshot) : undefined;
}

function encodeField(key: string, value: unknown): unknown {
  if (typeof value === "number" && (key === "at" || key.endsWith("At"))) return Timestamp.fromMillis(value);
  if (Array.isArray(value)) return value.map((element) => encodeField("", element));
  if (value && Object.getPrototypeOf(value) === Object.prototype) return encodeDocument(value);
  return value;
}

/** The inverse of `decodeDocument`: numbers in fields named `at` or `…At` become Firestore timestamps. */
export function encodeDocument(document: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(document).map(([key, value]) => [key, encodeField(key, value)]));
}
