import { normalizeSearchText } from "@hatchport/domain";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { NoMatches } from "./EmptyState";
import { Icon } from "./Icon";
import { ListCell } from "./ListCell";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  /** Other words by which the search finds this option. */
  keywords?: string;
}

export interface SelectProps<Value extends string> {
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface SelectSheetProps<Value extends string> extends SelectProps<Value> {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onChange(option.value);
          setSearchText("");
          sheetProps.onClose();
        }}
        className="min-h-12 flex-row items-center gap-3 px-gutter py-2 active:bg-field"
      >
        <Text color={isSelected ? "accent" : "ink"} className="flex-1">
          {option.label}
        </Text>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Pressable>
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View className="-mx-gutter">
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  const query = normalizeSearchText(searchText);
  const matches = query
    ? options.filter(({ label, keywords = "" }) =>
        normalizeSearchText(`${label} ${keywords}`).includes(query),
      )
    : options;
  return (
    <Sheet {...sheetProps} layout="list">
      <SearchField
        label={t("common.search")}
        value={searchText}
        onChange={setSearchText}
        className="mx-gutter mb-2"
      />
      <FlashList
        CellRendererComponent={ListCell}
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={NoMatches}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Sheet>
  );
}
