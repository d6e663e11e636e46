import { onDocumentCreated } from "firebase-functions/firestore";
import * as z from "zod";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { eraseAccount } from "./eraseAccount";
import { requestAccountDeletion } from "./requestDeletion";

export function createAccountFunctions(ports: ServerPorts): FunctionGroup {
  return {
    deleteAccount: defineCallable(z.strictObject({}), (callerId, _input, idToken) =>
      requestAccountDeletion(callerId, idToken.auth_time * 1000),
    ),

    onAccountDeletionRequested: onDocumentCreated(
      { document: "accountDeletions/{userId}", retry: true, timeoutSeconds: 540 },
      ({ params }) => eraseAccount(ports, params.userId),
    ),
  };
}
