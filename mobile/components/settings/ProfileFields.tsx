import type { Language, ProfileFormValues } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, SelectField } from "@/components/core";
import { LANGUAGE_OPTIONS } from "@/constants/languageOptions";
import { useCountryOptions } from "@/hooks/useCountryOptions";

interface ProfileFieldsProps {
  control: Control<ProfileFormValues>;
  onLanguageChange?(language: Language): void;
}

export function ProfileFields({ control, onLanguageChange }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const countryOptions = useCountryOptions();
  const country = useController({ control, name: "country" });
  const language = useController({ control, name: "language" });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("profile.displayName")}
        hint={t("profile.displayNameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SelectField
        label={t("profile.country")}
        options={countryOptions}
        value={country.field.value}
        onChange={country.field.onChange}
        error={country.fieldState.error?.message}
      />
      <SelectField
        label={t("profile.language")}
        hint={t("profile.languageHint")}
        options={LANGUAGE_OPTIONS}
        value={language.field.value}
        onChange={(value) => {
          language.field.onChange(value);
          onLanguageChange?.(value);
        }}
      />
    </>
  );
}
