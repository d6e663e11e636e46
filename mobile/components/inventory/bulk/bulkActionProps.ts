import type { InventoryItem } from "@hatchport/domain";

export interface BulkActionProps {
  items: InventoryItem[];
  /** Called after the action succeeds. It ends the selection. */
  onDone(): void;
}

export interface BulkSheetProps extends BulkActionProps {
  /** Closes the sheet and keeps the selection. */
  onClose(): void;
}
