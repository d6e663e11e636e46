import { randomUUID } from "node:crypto";

import { getChatPhotoPath, toMediaUrl } from "@hatchport/domain";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { expect, test } from "vitest";

import { listChats } from "@/services/chat/conversationService";
import { createChatPhotoUpload } from "@/services/media/photoMessage";
import { enqueueUpload } from "@/services/media/uploadJobs";

import { createClient, startClient } from "../../support/clients";
import { readDeviceFile } from "../../support/mediaStore";
import { createPickedPhoto, JPEG_HEADER } from "../../support/sampleFiles";

test("a photo queued offline reaches the other member after a restart", async () => {
  const [sender, recipient] = await Promise.all([createClient(), createClient()]);
  const conversationId = await openConversation(sender.userId, recipient.userId);
  const photo = createPickedPhoto(randomUUID());
  await sender.setOnline(false);
  await enqueueUpload(sender, createChatPhotoUpload(conversationId, photo, "en"));
  await sender.stop();

  await startClient(sender.account, { database: sender.database });

  await expect
    .poll(() => listChats(recipient, "", 10))
    .toMatchObject([{ unreadCount: 1, lastMessage: { kind: "image" } }]);
  const file = await recipient.mediaStore!.get(toMediaUrl(getChatPhotoPath(conversationId, photo.id)));
  expect(await readDeviceFile(file)).toEqual(JPEG_HEADER);
});
