import type { ClientNoteFields } from "@hatchport/domain";
import { getUserRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";

const NOTES: ({ ownerId: string; clientId: string } & ClientNoteFields)[] = [
  {
    ownerId: "maya",
    clientId: "jonas",
    text: "Has a table at Hamm in March and September. Ask about his Clown project before the spring clutches.",
    tags: ["Hamm", "Repeat"],
  },
  { ownerId: "maya", clientId: "lucia", text: "Wants feeding records with every animal.", tags: ["Repeat"] },
  {
    ownerId: "maya",
    clientId: "haruto",
    text: "Runs a shop in Osaka. His import permits take about six weeks.",
    tags: ["Wholesale"],
  },
  {
    ownerId: "jonas",
    clientId: "maya",
    text: "Zahlt pünktlich. Sucht für die nächste Saison Clown-Weibchen.",
    tags: ["Stammkunde"],
  },
  {
    ownerId: "jonas",
    clientId: "haruto",
    text: "Laden in Osaka. Versand nur per Luftfracht ab Frankfurt.",
    tags: ["Großhandel", "Stammkunde"],
  },
  { ownerId: "jonas", clientId: "zofia", text: "Holt am liebsten auf der Börse ab.", tags: ["Hamm"] },
];

export async function seedClients(): Promise<void> {
  await Promise.all(
    NOTES.map(({ ownerId, clientId, ...fields }) =>
      getUserRef(ownerId)
        .collection("clientNotes")
        .doc(clientId)
        .set(encodeDocument({ ...fields, updatedAt: Date.now() })),
    ),
  );
}
