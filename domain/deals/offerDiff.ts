import { getLinesTotal, type DealLine, type OfferTerms } from "./offer";

export interface OfferDiff {
  addedLines: DealLine[];
  removedLines: DealLine[];
  /** Lines whose quantity or unit price differs. */
  changedLines: { previous: DealLine; next: DealLine }[];
  totalChangeMinor: number;
  hasShippingTermsChanged: boolean;
  hasDepositChanged: boolean;
}

function hasSameSubject(first: DealLine, second: DealLine): boolean {
  return (
    first.itemId === second.itemId && (first.itemId !== undefined || first.description === second.description)
  );
}

function isEqualLine(first: DealLine, second: DealLine): boolean {
  return (
    hasSameSubject(first, second) &&
    first.quantity === second.quantity &&
    first.unitPriceMinor === second.unitPriceMinor
  );
}

function removeFirstMatch(lines: DealLine[], isMatch: (line: DealLine) => boolean): DealLine | undefined {
  const index = lines.findIndex(isMatch);
  return index === -1 ? undefined : lines.splice(index, 1)[0];
}

/** Returns what a counter-offer changed. Lines are paired by item, or by description without one. */
export function diffOffers(previous: OfferTerms, next: OfferTerms): OfferDiff {
  const unpairedLines = [...previous.lines];
  const differingLines = next.lines.filter(
    (line) => !removeFirstMatch(unpairedLines, (candidate) => isEqualLine(candidate, line)),
  );
  const addedLines: DealLine[] = [];
  const changedLines: OfferDiff["changedLines"] = [];
  for (const line of differingLines) {
    const previousLine = removeFirstMatch(unpairedLines, (candidate) => hasSameSubject(candidate, line));
    if (previousLine) changedLines.push({ previous: previousLine, next: line });
    else addedLines.push(line);
  }
  return {
    addedLines,
    removedLines: unpairedLines,
    changedLines,
    totalChangeMinor: getLinesTotal(next.lines) - getLinesTotal(previous.lines),
    hasShippingTermsChanged: previous.shippingTerms !== next.shippingTerms,
    hasDepositChanged:
      previous.deposit?.amountMinor !== next.deposit?.amountMinor ||
      previous.deposit?.balanceDueOn !== next.deposit?.balanceDueOn,
  };
}
