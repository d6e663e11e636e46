import {
  decodeDocument,
  openConversationSchema,
  translateMessagesSchema,
  type Message,
} from "@hatchport/domain";
import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { hasSummaryChanged, refreshMemberSummary } from "./memberSummary";
import { openConversation } from "./openConversation";
import { processMessage } from "./processMessage";
import { translateMessages } from "./translateMessages";

export function createChatFunctions(ports: ServerPorts): FunctionGroup {
  return {
    openConversation: defineCallable(openConversationSchema, async (callerId, { otherUserId }) => ({
      conversationId: await openConversation(callerId, otherUserId),
    })),

    translateMessages: defineCallable(
      translateMessagesSchema,
      (callerId, input) => translateMessages(ports.translator, callerId, input),
      TRANSLATION_RUNTIME_OPTIONS,
    ),

    onMessageCreated: onDocumentCreated(
      {
        document: "conversations/{conversationId}/messages/{messageId}",
        retry: true,
        ...TRANSLATION_RUNTIME_OPTIONS,
      },
      async ({ data }) => {
        if (data) await processMessage(ports, decodeDocument<Message>(data));
      },
    ),

    onProfileWritten: onDocumentWritten(
      { document: "users/{userId}", retry: true },
      async ({ data, params }) => {
        if (data && hasSummaryChanged(data.before, data.after)) await refreshMemberSummary(params.userId);
      },
    ),
  };
}
