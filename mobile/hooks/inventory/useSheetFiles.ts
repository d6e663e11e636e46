import { exportInventory, pickSheetFile, type SheetFile } from "@/services/inventory/sheetFiles";

import { useLanguage } from "../useLanguage";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function usePickSheetFile(): Mutation<void, SheetFile | undefined> {
  return useSessionMutation(pickSheetFile, { hasInlineError: true });
}

export function useExportInventory(): Mutation {
  const locale = useLanguage();
  return useSessionMutation((session) => exportInventory(session, locale));
}
