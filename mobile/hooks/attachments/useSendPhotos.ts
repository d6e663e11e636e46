import { createChatPhotoUpload } from "@/services/media/photoMessage";
import { enqueueUpload } from "@/services/media/uploadJobs";
import type { FileSource } from "@/types/pickedFile";

import { useFilePicker } from "../media/useFilePicker";
import { useProfile, useSession } from "../useAppContext";
import type { Mutation } from "../useSessionMutation";

const MAX_PHOTOS_PER_SELECTION = 10;

/** Opens a picker and sends each chosen photo as its own message. */
export function useSendPhotos(conversationId: string): Mutation<FileSource> {
  const session = useSession();
  const { language } = useProfile();
  return useFilePicker({
    maxCount: MAX_PHOTOS_PER_SELECTION,
    async onPick(files) {
      for (const file of files)
        await enqueueUpload(session, createChatPhotoUpload(conversationId, file, language));
    },
  });
}
