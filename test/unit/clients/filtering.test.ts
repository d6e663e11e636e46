import {
  clientNoteFormSchema,
  DELETED_TRADER,
  filterClients,
  groupClientsByCountry,
  type Client,
  type ClientFilter,
} from "@hatchport/domain";
import { describe, expect, test } from "vitest";

function buildClient(
  id: string,
  displayName: string,
  country: string,
  overrides: Partial<Client> = {},
): Client {
  return { id, trader: { displayName, country }, dealCount: 1, openDealCount: 0, balances: [], ...overrides };
}

const CLIENTS = [
  buildClient("deleted", "", "", { trader: DELETED_TRADER }),
  buildClient("jonas", "Jonas Müller", "DE", { openDealCount: 1, note: { text: "", tags: ["Hamm"] } }),
  buildClient("haruto", "佐藤 陽翔", "JP", { note: { text: "Met in Hamm", tags: ["Wholesale"] } }),
  buildClient("anna", "Änna Roth", "DE"),
  buildClient("claire", "Claire Petit", "FR", {
    balances: [{ currency: "EUR", sold: 0, bought: 500, receivable: 0, payable: 500 }],
  }),
];

describe("filterClients", () => {
  test.each<[Partial<ClientFilter>, string[]]>([
    [{ searchText: "MULLER" }, ["jonas"]],
    [{ searchText: "陽翔" }, ["haruto"]],
    [{ searchText: "germany roth" }, ["anna"]],
    [{ searchText: "hamm" }, ["jonas", "haruto"]],
    [{ searchText: "%" }, []],
    [{ tag: "hamm" }, ["jonas"]],
    [{ hasOpenDeals: true }, ["jonas"]],
    [{ hasMoneyDue: true }, ["claire"]],
    [{ hasMoneyDue: true, hasOpenDeals: true }, []],
  ])("filter=%j matches %j", (filter, expectedIds) => {
    const matches = filterClients(CLIENTS, { searchText: "", ...filter }, "en");
    expect(matches.map((client) => client.id)).toEqual(expectedIds);
  });
});

describe("groupClientsByCountry", () => {
  test.each([
    ["en", ["FR", "DE", "JP", ""]],
    ["de", ["DE", "FR", "JP", ""]],
  ] as const)("orders the countries for language=%s as %j", (language, expectedCountries) => {
    expect(groupClientsByCountry(CLIENTS, language).map((group) => group.country)).toEqual(expectedCountries);
  });

  test("orders the clients of a country by name", () => {
    const [germany] = groupClientsByCountry(CLIENTS, "de");
    expect(germany.clients.map((client) => client.id)).toEqual(["anna", "jonas"]);
  });
});

describe("clientNoteFormSchema", () => {
  test.each([
    [" Hamm, , Show pickup ,", ["Hamm", "Show pickup"]],
    ["卸売、常連，VIP", ["卸売", "常連", "VIP"]],
    ["vip, VIP", ["VIP"]],
    ["", []],
  ])("reads tags=%j as %j", (tags, expectedTags) => {
    expect(clientNoteFormSchema.parse({ text: "", tags }).tags).toEqual(expectedTags);
  });

  test.each([
    ["a note of 2,001 characters", { text: "x".repeat(2001), tags: "" }, "clientNoteTooLong"],
    ["a tag of 31 characters", { text: "", tags: "x".repeat(31) }, "clientTagLimit"],
    ["11 tags", { text: "", tags: "a,b,c,d,e,f,g,h,i,j,k" }, "clientTagLimit"],
  ])("refuses %s", (_description, values, expectedCode) => {
    expect(clientNoteFormSchema.safeParse(values).error?.issues[0].message).toBe(expectedCode);
  });
});
