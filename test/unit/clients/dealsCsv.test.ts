import { LANGUAGE_CODES, type Deal, type Language } from "@hatchport/domain";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { formatDealsCsv } from "@/utils/dealsCsv";

import { buildLine, buildShipment } from "../../support/dealCommands";
import { DealLog, LOG_BUYER } from "../../support/dealLogs";
import { createTextFunction } from "../../support/texts";

function formatForSeller(deal: Deal, language: Language = "en") {
  return formatDealsCsv([deal], { userId: deal.sellerId, language, t: createTextFunction(language) });
}

function readRow(deal: Deal) {
  return Papa.parse<Record<string, string>>(formatForSeller(deal), { header: true, delimiter: "," }).data[0];
}

test("describes a deal from the exporter's side", () => {
  const lines = [
    buildLine(),
    buildLine({ description: "Freight", quantity: 1, unitPriceMinor: 90_050, isCost: true }),
  ];
  expect(readRow(new DealLog({ lines }).acceptOffer().payAmount(10_000).deal)).toMatchObject({
    "Started (UTC)": "2026-03-01 23:30:05",
    Status: "Agreed",
    "My role": "Seller",
    Client: "Haruto Sato",
    Country: "Japan",
    Description: "2 × Pastel Clown Ball Python | 1 × Freight",
    Quantity: "2",
    Currency: "EUR",
    Total: "1360.50",
    "Paid so far": "100.00",
    "Still due": "1260.50",
  });
});

test("writes yen without decimals", () => {
  expect(readRow(new DealLog({ currency: "JPY" }).deal).Total).toBe("46000");
});

test("starts with a byte-order mark", () => {
  expect(formatForSeller(new DealLog().deal)).toMatch(/^\ufeff/);
});

test("uses semicolons and decimal commas in German", () => {
  expect(formatForSeller(new DealLog().deal, "de")).toContain(";EUR;460,00;");
});

test.each(LANGUAGE_CODES)("has distinct headings in language=%s", (language) => {
  const [headings] = Papa.parse<string[]>(formatForSeller(new DealLog().deal, language), {
    skipEmptyLines: true,
  }).data;
  expect(new Set(headings).size).toBe(22);
});

test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", "=1+1\n=2+2"])("keeps the formula %j as text", (formula) => {
  const expectedCell = `'${formula}`;
  const { deal } = new DealLog({ buyer: { ...LOG_BUYER, displayName: formula }, shippingTerms: formula })
    .acceptOffer()
    .payAmount(46_000)
    .runCommand("seller", {
      type: "addShipment",
      shipment: buildShipment({ carrier: formula, tracking: formula }),
    });
  expect(readRow(deal)).toMatchObject({
    Client: expectedCell,
    "Shipping terms": expectedCell,
    Carrier: expectedCell,
    "Tracking number": expectedCell,
  });
});

test("keeps a long tracking number as text", () => {
  const shipment = buildShipment({ tracking: "9400111899223197428490" });
  const log = new DealLog()
    .acceptOffer()
    .payAmount(46_000)
    .runCommand("seller", { type: "addShipment", shipment });
  expect(readRow(log.deal)["Tracking number"]).toBe("'9400111899223197428490");
});

test("keeps quotes, commas and line breaks inside their cell", () => {
  const displayName = 'Sato, "Osaka"\nReptiles';
  expect(readRow(new DealLog({ buyer: { ...LOG_BUYER, displayName } }).deal)).toMatchObject({
    Client: displayName,
    Country: "Japan",
  });
});

test("shortens a description that exceeds the size of a spreadsheet cell", () => {
  const lines = Array.from({ length: 200 }, () => buildLine({ description: "x".repeat(500) }));
  const { Description: description } = readRow(new DealLog({ lines }).deal);
  expect(description.length).toBeLessThan(32_767);
  expect(description).toMatch(/…$/);
});
