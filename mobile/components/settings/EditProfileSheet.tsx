import { profileFormSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Sheet } from "@/components/core";
import { useUpdateProfile } from "@/hooks/account/useProfiles";
import { useProfile } from "@/hooks/useAppContext";

import { ProfileFields } from "./ProfileFields";

export function EditProfileSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { displayName, country, language } = useProfile();
  const updateProfile = useUpdateProfile({ hasInlineError: true });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, country, language },
  });
  const submitForm = handleSubmit((values) => updateProfile.mutate(values, { onSuccess: onClose }));
  return (
    <Sheet
      isOpen
      title={t("profile.edit")}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ErrorNotice error={updateProfile.error} />
          <Button
            requiresConnection
            label={t("common.save")}
            isLoading={updateProfile.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ProfileFields control={control} />
    </Sheet>
  );
}
