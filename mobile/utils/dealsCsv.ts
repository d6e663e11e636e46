import {
  formatAmountInput,
  formatCsv,
  getCounterpartId,
  getCountryName,
  getDealFingerprint,
  getDealRole,
  type CsvCell,
  type Deal,
  type Language,
} from "@hatchport/domain";
import type { TFunction } from "i18next";

import { getTraderName } from "./traderName";
import { formatUtcTime } from "./utcTime";

/** Excel holds 32,767 characters in a cell, and breaks the row after that. */
const MAX_CELL_LENGTH = 32_000;

interface CsvReader {
  userId: string;
  language: Language;
  t: TFunction;
}

type Column = [heading: string, getCell: (deal: Deal) => CsvCell];

function formatLines({ items }: Deal): string {
  const text = items.map((line) => `${line.quantity} × ${line.description}`).join(" | ");
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

function countUnits({ items }: Deal): number {
  return items.reduce((count, line) => count + (line.isCost ? 0 : line.quantity), 0);
}

function getColumns({ userId, language, t }: CsvReader): Column[] {
  const getCounterpart = (deal: Deal): Deal["parties"][string] =>
    deal.parties[getCounterpartId(deal, userId)];
  const formatAmount = (deal: Deal, amountMinor: number | undefined): CsvCell =>
    amountMinor === undefined ? undefined : formatAmountInput(amountMinor, deal.currency, language);
  return [
    [t("dealsCsv.startedAt"), (deal) => formatUtcTime(deal.createdAt)],
    [t("dealFields.status"), (deal) => t(`dealStatus.${deal.status}`)],
    [t("dealsCsv.role"), (deal) => t(`dealRoles.${getDealRole(deal, userId)!}`)],
    [t("clients.client"), (deal) => getTraderName(getCounterpart(deal), t)],
    [t("profile.country"), (deal) => getCountryName(getCounterpart(deal).country, language)],
    [t("dealFields.description"), formatLines],
    [t("record.quantity"), countUnits],
    [t("money.currency"), (deal) => deal.currency],
    [t("dealFields.total"), (deal) => formatAmount(deal, deal.totalMinor)],
    [t("dealFields.paid"), (deal) => formatAmount(deal, deal.paidMinor)],
    [t("dealFields.due"), (deal) => formatAmount(deal, deal.dueMinor)],
    [t("dealFields.deposit"), (deal) => formatAmount(deal, deal.deposit?.amountMinor)],
    [t("dealFields.balanceDueOn"), (deal) => deal.deposit?.balanceDueOn],
    [t("dealFields.refund"), (deal) => formatAmount(deal, deal.refund?.amountMinor)],
    [t("dealsCsv.refundState"), (deal) => deal.refund && t(`refundStates.${deal.refund.state}`)],
    [t("dealFields.shippingTerms"), (deal) => deal.shippingTerms],
    [t("dealFields.shipDate"), (deal) => deal.shipment?.shippedOn],
    [t("dealFields.carrier"), (deal) => deal.shipment?.carrier],
    [t("dealFields.tracking"), (deal) => deal.shipment?.tracking],
    [t("dealsCsv.lastEventAt"), (deal) => formatUtcTime(deal.lastEventAt)],
    [t("dealFields.dealId"), (deal) => deal.id],
    [t("dealFields.fingerprint"), getDealFingerprint],
  ];
}

/** Formats one row for each deal, with headings and decimal marks in the reader's language. */
export function formatDealsCsv(deals: Deal[], reader: CsvReader): string {
  const columns = getColumns(reader);
  const headings = columns.map(([heading]) => heading);
  const rows = deals.map((deal) => columns.map(([, getCell]) => getCell(deal)));
  return formatCsv([headings, ...rows], reader.language);
}
