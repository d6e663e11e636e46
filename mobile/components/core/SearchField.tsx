import { clsx } from "clsx";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx("min-h-11 flex-row items-center rounded-full bg-field pl-4", className)}>
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        className="min-h-11 px-2"
      />
      {value !== "" && (
        <IconButton icon={X} label={t("common.clear")} color="muted" onPress={() => onChange("")} />
      )}
    </View>
  );
}
