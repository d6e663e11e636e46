import { signInSchema, signUpSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, FormTextField, IconButton } from "@/components/core";
import { useAuthenticate, type AuthMode } from "@/hooks/account/useAuthActions";

import { EMAIL_INPUT_PROPS } from "./emailInput";

const AUTOFILL_HINTS = { signIn: "current-password", signUp: "new-password" } as const;

export function CredentialsForm({ mode }: { mode: AuthMode }): ReactElement {
  const { t } = useTranslation();
  const isSignUp = mode === "signUp";
  const authenticate = useAuthenticate(mode);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const submitForm = handleSubmit((credentials) => authenticate.mutate(credentials));

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t("auth.email")}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label={t("auth.password")}
        hint={isSignUp ? t("auth.passwordHint") : undefined}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={AUTOFILL_HINTS[mode]}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? t("auth.hidePassword") : t("auth.showPassword")}
            color="muted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <ErrorNotice error={authenticate.error} />
      <Button
        requiresConnection
        label={t(`auth.${mode}.submit`)}
        isLoading={authenticate.isPending || authenticate.isSuccess}
        onPress={submitForm}
      />
    </>
  );
}
