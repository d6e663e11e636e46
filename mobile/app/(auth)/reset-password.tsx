import { passwordResetSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AuthFrame } from "@/components/auth/AuthFrame";
import { EMAIL_INPUT_PROPS } from "@/components/auth/emailInput";
import { Button, ErrorNotice, FormTextField, Notice } from "@/components/core";
import { usePasswordReset } from "@/hooks/account/useAuthActions";

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const reset = usePasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: "" },
  });
  const submitForm = handleSubmit(({ email }) => reset.mutate(email));
  return (
    <AuthFrame title={t("auth.reset.title")} hint={t("auth.reset.hint")}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t("auth.email")}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={reset.error} />
      {reset.isSuccess && (
        <Notice tone="success" icon={MailCheck} message={t("auth.reset.sent", { email: reset.variables })} />
      )}
      <Button
        requiresConnection
        label={t("auth.reset.submit")}
        isLoading={reset.isPending}
        onPress={submitForm}
      />
      <Button variant="text" label={t("auth.backToSignIn")} onPress={() => router.dismissTo("/sign-in")} />
    </AuthFrame>
  );
}
