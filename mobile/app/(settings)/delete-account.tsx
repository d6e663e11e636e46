import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, FormTextField, Screen } from "@/components/core";
import { DeletionConsequences } from "@/components/settings/DeletionConsequences";
import { useAccountDeletionForm } from "@/hooks/account/useAccountDeletion";

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, isPending, submitForm } = useAccountDeletionForm();
  return (
    <Screen
      title={t("settings.deleteAccount")}
      footer={
        <>
          <FormTextField
            control={control}
            name="password"
            label={t("deleteAccount.password")}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
            className="mb-1"
          />
          <Button
            requiresConnection
            variant="danger"
            label={t("deleteAccount.submit")}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <DeletionConsequences />
    </Screen>
  );
}
