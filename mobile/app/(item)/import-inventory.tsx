import type { ReactElement } from "react";

import { ChooseSheetScreen } from "@/components/inventory/import/ChooseSheetScreen";
import { SheetImport } from "@/components/inventory/import/SheetImport";
import { usePickSheetFile } from "@/hooks/inventory/useSheetFiles";

export default function ImportInventoryScreen(): ReactElement {
  const { data: file, mutate: pickFile, isPending, error } = usePickSheetFile();
  if (file) return <SheetImport file={file} onChooseAnother={pickFile} />;
  return <ChooseSheetScreen isLoading={isPending} error={error} onChoose={pickFile} />;
}
