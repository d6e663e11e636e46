import { unescapeCsvCell } from "../csv";
import { isBlankCell } from "./cellWords";
import type { SheetColumn, SheetField } from "./columns";
import { createProblem, type SheetProblem, type SheetProblemCode } from "./problems";
import type { TableRow } from "./table";

export interface Cell {
  field: SheetField;
  header: string;
  value: string;
}

/** The filled cells of one row that are mapped to a field, and the problems found in them. */
export class RowCells {
  readonly cells: Cell[] = [];
  readonly problems: SheetProblem[] = [];

  constructor(
    readonly source: TableRow,
    columns: SheetColumn[],
  ) {
    for (const { field, header, index } of columns) {
      const text = field && source.cells[index]?.trim();
      if (field && text) this.cells.push({ field, header, value: unescapeCsvCell(text) });
    }
  }

  getCells(field: SheetField): Cell[] {
    return this.cells.filter((cell) => cell.field === field);
  }

  /** Returns the text of `field` as it was written. */
  getText(field: SheetField): string | undefined {
    return this.cells.find((cell) => cell.field === field)?.value;
  }

  /** Returns the cell of `field`, unless it holds a placeholder such as `N/A`. */
  findValueCell(field: SheetField): Cell | undefined {
    return this.cells.find((cell) => cell.field === field && !isBlankCell(cell.value));
  }

  /** Parses the cell of `field`, and reports `code` when `parse` returns undefined for it. */
  parseValue<Value>(
    field: SheetField,
    parse: (text: string) => Value | undefined,
    code: SheetProblemCode,
  ): Value | undefined {
    const cell = this.findValueCell(field);
    return cell && (parse(cell.value) ?? this.reportProblem(code, cell));
  }

  reportProblem(code: SheetProblemCode, cell?: Partial<Cell>): undefined {
    this.problems.push(createProblem(code, { ...cell, rowNumber: this.source.rowNumber }));
  }
}
