import { replaceEqualDeep } from "@tanstack/react-query";

/** Keeps the object identity of unchanged rows even when their index moves, so memoized rows do not render. */
export function reuseEqualRows<Row extends { id: string }>(
  previousRows: Row[] | undefined,
  nextRows: Row[],
): Row[] {
  const previousById = new Map(previousRows?.map((row) => [row.id, row]));
  const rows = nextRows.map((row) => replaceEqualDeep(previousById.get(row.id), row));
  const isUnchanged =
    previousRows?.length === rows.length && rows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : rows;
}
