import type { ReactElement } from "react";

import { ItemEditorScreen } from "@/components/inventory/editor/ItemEditorScreen";

export default function NewItemScreen(): ReactElement {
  return <ItemEditorScreen />;
}
