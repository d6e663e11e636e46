import { buildDealRecord, getDealFingerprint } from "@hatchport/domain";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import * as recordService from "@/services/record/recordService";

import { filesByUri } from "./mocks/expoFileSystem";
import { SHIPPED_LOG } from "./support/fixtures";
import { renderApp, settleApp } from "./support/renderApp";

jest.mock("expo-file-system", () => jest.requireActual("./mocks/expoFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { deal, events } = SHIPPED_LOG;
const PRINTED_URI = "file:///cache/Print/random-name.pdf";
const RECORD_URI = `file:///cache/hatchport-deal-${deal.id.slice(0, 8)}.pdf`;

async function pressButtonAt(url: string, name: string) {
  await renderApp(url, { isOnline: true });
  fireEvent.press(screen.getByRole("button", { name }));
  await settleApp();
}

beforeEach(() => {
  filesByUri.clear();
  jest.mocked(shareAsync).mockClear();
  jest.spyOn(recordService, "fetchDealRecord").mockResolvedValue(buildDealRecord(deal, events, []));
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    filesByUri.set(PRINTED_URI, options!.html!);
    return { uri: PRINTED_URI, numberOfPages: 1 };
  });
});

test("the record goes to the share sheet as a PDF named after its deal", async () => {
  await pressButtonAt(`/deal/${deal.id}`, "Export record");
  expect(shareAsync).toHaveBeenCalledWith(
    RECORD_URI,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("a new record replaces the file of an earlier export", async () => {
  filesByUri.set(RECORD_URI, "earlier record");
  await pressButtonAt(`/deal/${deal.id}`, "Export record");
  expect(filesByUri.get(RECORD_URI)).toContain(getDealFingerprint(deal));
});

test("the export button is enabled again when shareAsync never settles", async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  await pressButtonAt(`/deal/${deal.id}`, "Export record");
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByRole("button", { name: "Export record", disabled: false })).toBeTruthy();
});

test("a rejection of shareAsync is shown", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("The file is not readable"));
  await pressButtonAt(`/deal/${deal.id}`, "Export record");
  expect(screen.getByTestId("toast")).toBeTruthy();
});

test("the deals go to the share sheet as a CSV file", async () => {
  await pressButtonAt("/clients", "Export deals (CSV)");
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\.csv$/);
  expect(filesByUri.get(uri)).toContain("Shipped,Seller,Jonas Müller,Germany,3 × Leopard Gecko");
});
