import {
  parseInventorySheet,
  planImport,
  type InventorySheet,
  type PlannedRow,
  type SheetOptions,
  type SheetRow,
} from "@hatchport/domain";
import { useId, useMemo, useState } from "react";

import { INVENTORY, ITEM_NOTES } from "@/services/inventory/inventoryQueries";
import { loadStoredInventory } from "@/services/inventory/inventorySync";
import type { Loadable } from "@/types/loadable";

import { useProfile } from "../useAppContext";
import { useDebouncedValue } from "../useDebouncedValue";
import { useLocalQuery, useMirrorStatus } from "../useLocalQuery";
import { useUsualCurrency } from "./useInventory";

const PARSE_DEBOUNCE_MS = 250;

export interface ParsedSheet {
  sheet: InventorySheet;
  options: SheetOptions;
  /** Whether `sheet` still reflects earlier options. */
  isStale: boolean;
  changeOptions(changes: Partial<SheetOptions>): void;
}

/** Parses `text`, and parses it again whenever the user answers a question about it. */
export function useParsedSheet(text: string): ParsedSheet {
  const { id, language } = useProfile();
  const currency = useUsualCurrency();
  const [options, setOptions] = useState<SheetOptions>({ currency, locale: language, ownerId: id });
  const appliedOptions = useDebouncedValue(options, PARSE_DEBOUNCE_MS);
  return {
    sheet: useMemo(() => parseInventorySheet(text, appliedOptions), [text, appliedOptions]),
    options,
    isStale: options !== appliedOptions,
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
  };
}

/** Compares sheet rows with the current inventory. */
export function useImportPlan(rows: SheetRow[]): Loadable<PlannedRow[]> {
  // The key is unique to this mount, so that a plan is never made from a cached inventory.
  const queryKey = { collections: [INVENTORY, ITEM_NOTES], key: ["storedInventory", useId()] };
  const { data: inventory, error } = useLocalQuery(queryKey, loadStoredInventory, {
    structuralSharing: false,
  });
  const plan = useMemo(() => inventory && planImport(rows, inventory), [rows, inventory]);
  const itemsError = useMirrorStatus(INVENTORY)?.error;
  const notesError = useMirrorStatus(ITEM_NOTES)?.error;
  return { data: plan, error: error ?? itemsError ?? notesError };
}
