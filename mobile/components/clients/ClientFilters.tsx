import { getUniqueTags, type ClientFilter } from "@hatchport/domain";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, SearchField } from "@/components/core";
import { useClientTags } from "@/hooks/clients/useClientNotes";

interface ClientFiltersProps {
  filter: ClientFilter;
  onChange(filter: ClientFilter): void;
}

export function ClientFilters({ filter, onChange }: ClientFiltersProps): ReactElement {
  const { t } = useTranslation();
  const frequentTags = useClientTags();
  // The selected tag keeps its chip after its last use is removed, so that it can be deselected.
  const tags = filter.tag ? getUniqueTags([...frequentTags, filter.tag]) : frequentTags;
  return (
    <View className="gap-1 border-b border-line bg-surface pb-1 pt-3">
      <SearchField
        label={t("clients.search")}
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
        className="mx-gutter"
      />
      <ChipRow>
        {(["hasOpenDeals", "hasMoneyDue"] as const).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`clients.filters.${name}`)}
            isSelected={Boolean(filter[name])}
            onPress={() => onChange({ ...filter, [name]: !filter[name] })}
          />
        ))}
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            icon={Tag}
            label={tag}
            isSelected={tag === filter.tag}
            onPress={() => onChange({ ...filter, tag: tag === filter.tag ? undefined : tag })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
