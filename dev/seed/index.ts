import { getAdminAuth } from "../stack/adminAuth";
import { seedAttachments } from "./attachments";
import { seedClients } from "./clients";
import { seedConversations } from "./conversations";
import { seedDeals } from "./deals";
import { seedInventory } from "./inventory";
import { seedReplays } from "./replays";
import { seedStreams } from "./streams";
import { createTraderAccount, SEED_TRADERS } from "./traders";

/** Fills a new stack with sample data. A stack that already has accounts is left unchanged. */
export async function seedIfEmpty(): Promise<void> {
  const { users } = await getAdminAuth().listUsers(1);
  if (users.length > 0) return;
  console.log("Creating sample data…");
  await Promise.all(Object.values(SEED_TRADERS).map(createTraderAccount));
  await seedInventory();
  await seedConversations();
  await seedAttachments();
  await seedDeals();
  await seedClients();
  await seedStreams();
  await seedReplays();
}
