import { accountStore } from "@/services/account/accountStore";
import type { MediaStore } from "@/types/mediaStore";

import type { DevServerConnection } from "../server/client";
import { deviceCopies } from "./deviceCopies";
import { createServerBackedStore } from "./serverBackedStore";

export function createDevMediaStore(connection: DevServerConnection): MediaStore {
  // A copy is returned without an access check, so none may remain for the next account on this device.
  accountStore.subscribe(({ status }) => {
    if (status === "signedOut") void deviceCopies.removeAllCopies();
  });
  return createServerBackedStore(connection, deviceCopies);
}
