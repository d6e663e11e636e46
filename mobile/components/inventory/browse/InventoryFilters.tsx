import { ITEM_SEXES, ITEM_STATUSES } from "@hatchport/domain";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow } from "@/components/core";
import { useSpeciesNames } from "@/hooks/inventory/useInventory";
import type { InventoryFilter, ItemSort, StatusFilter } from "@/services/inventory/inventoryQueries";

import { SelectChip } from "./SelectChip";

const STATUS_FILTERS: StatusFilter[] = [...ITEM_STATUSES, "unlisted"];
const SORTS: ItemSort[] = ["recent", "name", "priceAscending", "priceDescending", "youngest", "oldest"];

interface InventoryFiltersProps {
  filter: InventoryFilter;
  onChange(changes: InventoryFilter): void;
}

export function InventoryFilters({ filter, onChange }: InventoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [needsSpecies, setNeedsSpecies] = useState(false);
  const speciesNames = useSpeciesNames(needsSpecies);
  const allOption = { value: "" as const, label: t("inventory.all") };
  return (
    <ChipRow>
      <SelectChip
        title={t("inventory.fields.species")}
        options={[allOption, ...speciesNames.map((value) => ({ value, label: value }))]}
        value={filter.species}
        onOpen={() => setNeedsSpecies(true)}
        onChange={(species) => onChange({ species: species || undefined })}
      />
      <SelectChip
        title={t("inventory.fields.sex")}
        options={[allOption, ...ITEM_SEXES.map((value) => ({ value, label: t(`inventory.sex.${value}`) }))]}
        value={filter.sex}
        onChange={(sex) => onChange({ sex: sex || undefined })}
      />
      <SelectChip
        title={t("inventory.fields.status")}
        options={[
          allOption,
          ...STATUS_FILTERS.map((value) => ({ value, label: t(`inventory.status.${value}`) })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ status: status || undefined })}
      />
      <SelectChip
        title={t("inventory.sort.title")}
        icon={ArrowDownUp}
        options={SORTS.map((value) => ({ value, label: t(`inventory.sort.${value}`) }))}
        value={filter.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </ChipRow>
  );
}
