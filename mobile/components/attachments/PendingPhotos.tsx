import { toMediaUrl } from "@hatchport/domain";
import { useFlashListContext } from "@shopify/flash-list";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Spinner } from "@/components/core";
import { UploadStatus } from "@/components/media/UploadStatus";
import { useUploadJobs, type UploadJob } from "@/hooks/media/useUploads";
import { useIsOnline } from "@/hooks/useIsOnline";

import { PhotoBubble } from "./PhotoBubble";

function PendingPhoto({ job }: { job: UploadJob }): ReactElement {
  const isUploading = useIsOnline() && job.status === "pending";
  const messageList = useFlashListContext();

  // The list follows new rows by itself, but not a footer that grows.
  function scrollIntoView(): void {
    messageList?.getRef()?.scrollToEnd({ animated: false });
  }

  return (
    <View testID="pending-photo" onLayout={scrollIntoView} className="items-end gap-1 px-4 py-1">
      <View>
        <PhotoBubble isOwn url={toMediaUrl(job.paths[0])} />
        <View className="absolute inset-0 items-center justify-center">
          <View className="h-12 w-12 items-center justify-center rounded-full bg-black/60">
            {isUploading ? (
              <Spinner color="on-stage" />
            ) : (
              <Icon icon={job.status === "refused" ? CircleAlert : Clock} color="on-stage" size={24} />
            )}
          </View>
        </View>
      </View>
      <UploadStatus job={job} className="justify-end" />
    </View>
  );
}

/** The photos of a conversation that become messages once they are uploaded. */
export function PendingPhotos({ conversationId }: { conversationId: string }): ReactElement[] {
  return useUploadJobs(conversationId).map((job) => <PendingPhoto key={job.id} job={job} />);
}
