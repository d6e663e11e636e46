import "../support/environment";

import { randomUUID } from "node:crypto";
import path from "node:path";

import { EMULATOR_ENVIRONMENT } from "@hatchport/dev/stack/settings";
import { decodeSnapshot, encodeDocument } from "@hatchport/functions/common/firestore";
import { Firestore, Timestamp } from "firebase-admin/firestore";
import { loadSync } from "protobufjs";

import { buildJsonRequest, postToBuiltFunction } from "./builtFunctions";

const EVENT_TYPES = loadSync(path.join(__dirname, "documentEventData.proto"));
const DocumentEventData = EVENT_TYPES.lookupType("DocumentEventData");
const TIMESTAMP_KEYS = ["createTime", "updateTime", "timestampValue"];

/** Converts the values whose form in Firestore's REST API differs from that in protobufjs. */
function reviveRestValue(key: string, value: any) {
  if (key === "nullValue") return "NULL_VALUE";
  if (!TIMESTAMP_KEYS.includes(key)) return value;
  const { seconds, nanoseconds } = Timestamp.fromDate(new Date(value));
  return { seconds, nanos: nanoseconds };
}

/** The platform verifies a task's token, so the function only decodes it. */
function buildUnsignedToken() {
  const parts = [{ alg: "none" }, { sub: "service-account" }];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString("base64url")).join(".")}.`;
}

/** A project of the Firestore emulator that no emulated function watches, so that a built one acts alone. */
export class IsolatedProject {
  private readonly id = `demo-release-${randomUUID().slice(0, 8)}`;
  private readonly database = new Firestore({ projectId: this.id, ignoreUndefinedProperties: true });

  async storeDocuments(documentsByPath: Record<string, object>) {
    for (const [documentPath, document] of Object.entries(documentsByPath)) {
      await this.database.doc(documentPath).set(encodeDocument(document));
    }
  }

  async readDocument(documentPath: string) {
    return decodeSnapshot<any>(await this.database.doc(documentPath).get());
  }

  /** Stores `document`, and delivers that write to the trigger `name` as Eventarc does. */
  async deliverWrite(name: string, documentPath: string, document: object) {
    const oldValue = await this.fetchRestDocument(documentPath);
    await this.storeDocuments({ [documentPath]: document });
    const value = await this.fetchRestDocument(documentPath);
    const eventData = DocumentEventData.fromObject({ value, oldValue });
    await postToBuiltFunction(this.id, name, {
      headers: {
        "content-type": "application/protobuf",
        "ce-specversion": "1.0",
        "ce-id": randomUUID(),
        "ce-type": `google.cloud.firestore.document.v1.${oldValue ? "written" : "created"}`,
        "ce-source": `//firestore.googleapis.com/projects/${this.id}/databases/(default)`,
        "ce-project": this.id,
        "ce-database": "(default)",
        "ce-document": documentPath,
      },
      body: new Uint8Array(DocumentEventData.encode(eventData).finish()),
    });
  }

  /** Delivers the first attempt of a task as Cloud Tasks does. */
  async deliverTask(name: string, data: object) {
    const headers = {
      authorization: `Bearer ${buildUnsignedToken()}`,
      "x-cloudtasks-queuename": name,
      "x-cloudtasks-taskretrycount": "0",
    };
    await postToBuiltFunction(this.id, name, buildJsonRequest({ data }, headers));
  }

  /** Starts the scheduled function `name` as Cloud Scheduler does. */
  async runSchedule(name: string) {
    await postToBuiltFunction(this.id, name, { headers: { "x-cloudscheduler-jobname": name } });
  }

  close() {
    return this.database.terminate();
  }

  private async fetchRestDocument(documentPath: string) {
    const host = EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST;
    const url = `http://${host}/v1/projects/${this.id}/databases/(default)/documents/${documentPath}`;
    const response = await fetch(url, { headers: { authorization: "Bearer owner" } });
    return response.status === 404 ? undefined : JSON.parse(await response.text(), reviveRestValue);
  }
}
