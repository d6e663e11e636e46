export {
  assignColumn,
  findUnusedColumns,
  SHEET_FIELDS,
  type ColumnMapping,
  type SheetColumn,
  type SheetField,
} from "./columns";
export type { DateOrder } from "./dates";
export * from "./formatInventorySheet";
export * from "./planImport";
export { MAX_SHEET_BYTES, MAX_SHEET_ROWS, type SheetProblem } from "./problems";
export * from "./readInventorySheet";
