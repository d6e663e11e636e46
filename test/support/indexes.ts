import "./environment";

import { PROJECT_ID } from "@hatchport/dev/addresses";
import { LOOPBACK_HOST, PORTS } from "@hatchport/dev/stack/settings";

import declared from "../../firestore.indexes.json";

function describeIndex(collectionGroup: string, { queryScope, fields }) {
  const fieldList = fields
    .filter((field) => field.fieldPath !== "__name__")
    .map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(", ")}`;
}

/** The emulator runs any query, but reports the composite indexes that its queries would need in production. */
export async function listMissingIndexes(projectId = PROJECT_ID) {
  const reportUrl = new URL(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage`,
  );
  reportUrl.search = `database=projects/${projectId}/databases/(default)`;
  const response = await fetch(reportUrl);
  if (!response.ok) throw new Error(`${reportUrl} answered with status ${response.status}`);
  const { reports = [] } = await response.json();
  const declaredIndexes = declared.indexes.map((index) => describeIndex(index.collectionGroup, index));
  return reports
    .map(({ index }) => describeIndex(index.name.split("/").at(-3), index))
    .filter((description) => !declaredIndexes.includes(description));
}

export async function assertQueriesAreIndexed() {
  const missingIndexes = await listMissingIndexes();
  if (missingIndexes.length === 0) return;
  // Vitest only logs an error from a global teardown.
  process.exitCode = 1;
  throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join("\n")}`);
}
