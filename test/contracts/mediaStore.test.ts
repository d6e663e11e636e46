import { createDevServerMediaStore } from "@hatchport/dev/media/serverMediaStore";

import { createTestMediaStore } from "../support/mediaStore";
import { defineMediaStoreContract } from "./mediaStoreContract";

defineMediaStoreContract({
  createStore: ({ connection }) => createTestMediaStore(connection),
  serverStore: createDevServerMediaStore(),
});
