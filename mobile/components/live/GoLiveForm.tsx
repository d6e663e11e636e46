import {
  streamFormSchema,
  toCalendarDate,
  type Language,
  type Stream,
  type StreamFormValues,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import dayjs from "dayjs";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Screen } from "@/components/core";
import { useLocalMedia } from "@/hooks/live/useLocalMedia";
import { useStreamCommand } from "@/hooks/live/useStreams";
import { useProfile, useSession } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { StageTransport } from "@/types/stageTransport";
import { navigateBack } from "@/utils/navigation";

import { CameraPreview } from "./CameraPreview";
import { StreamFields } from "./StreamFields";

interface GoLiveFormProps {
  transport: StageTransport;
  /** The scheduled stream to start or change. Without it the form creates a stream. */
  scheduledStream?: Stream;
  isRescheduling?: boolean;
}

function getDefaultValues(
  stream: Stream | undefined,
  language: Language,
): Omit<StreamFormValues, "isScheduled"> {
  if (!stream?.scheduledAt) return { title: "", sourceLang: language, date: "", time: "" };
  const { title, sourceLang, scheduledAt } = stream;
  return { title, sourceLang, date: toCalendarDate(scheduledAt), time: dayjs(scheduledAt).format("HH:mm") };
}

export function GoLiveForm({
  transport,
  scheduledStream,
  isRescheduling = false,
}: GoLiveFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { language } = useProfile();
  const [streamId] = useState(() => scheduledStream?.id ?? session.createId());
  const command = useStreamCommand(streamId, { hasInlineError: true });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(streamFormSchema),
    defaultValues: { ...getDefaultValues(scheduledStream, language), isScheduled: isRescheduling },
  });
  const isScheduled = useWatch({ control, name: "isScheduled" });
  const localMedia = useLocalMedia(transport, !isScheduled);
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ scheduledAt, ...details }) =>
    command.mutate(
      scheduledAt ? { type: "schedule", scheduledAt, ...details } : { type: "start", ...details },
      {
        onSuccess() {
          releaseGuard();
          if (scheduledAt) navigateBack();
          else router.replace(`/stream/${streamId}`);
        },
      },
    ),
  );

  return (
    <Screen
      title={t("live.goLive")}
      footer={
        <>
          <ErrorNotice error={command.error} />
          <Button
            requiresConnection
            label={isScheduled ? t("live.form.schedule") : t("live.form.start")}
            isDisabled={!isScheduled && !localMedia.media}
            isLoading={command.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <StreamFields control={control} />
      {!isScheduled && <CameraPreview transport={transport} localMedia={localMedia} />}
    </Screen>
  );
}
