import {
  clientNoteFormSchema,
  formatTags,
  isSameTag,
  parseTags,
  type ClientNoteFields,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, ErrorNotice, FormTextField, Sheet } from "@/components/core";
import { useClientTags, useSaveClientNote } from "@/hooks/clients/useClientNotes";

interface ClientNoteSheetProps {
  clientId: string;
  note: ClientNoteFields;
  onClose(): void;
}

export function ClientNoteSheet({ clientId, note, onClose }: ClientNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveNote = useSaveClientNote(clientId);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(clientNoteFormSchema),
    defaultValues: { text: note.text, tags: formatTags(note.tags) },
  });
  const typedTags = parseTags(useWatch({ control, name: "tags" }));
  const suggestedTags = useClientTags().filter(
    (tag) => !typedTags.some((typedTag) => isSameTag(typedTag, tag)),
  );
  const submitForm = handleSubmit((values) => saveNote.mutate(values, { onSuccess: onClose }));

  function addTag(tag: string): void {
    setValue("tags", formatTags([...typedTags, tag]), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      isOpen
      title={t("clients.note.title")}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ErrorNotice error={saveNote.error} />
          <Button
            requiresConnection
            label={t("common.save")}
            isLoading={saveNote.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t("dealFields.note")}
        hint={t("clients.note.hint")}
      />
      <FormTextField
        control={control}
        name="tags"
        label={t("clients.note.tags")}
        hint={t("clients.note.tagsHint")}
        autoCapitalize="none"
      />
      {suggestedTags.length > 0 && (
        <View className="-mt-2 flex-row flex-wrap gap-x-2">
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              icon={Plus}
              label={tag}
              isSelected={false}
              onPress={() => addTag(tag)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
