import {
  buildDealRecord,
  DELETED_TRADER,
  getDealFingerprint,
  LANGUAGE_CODES,
  type DealText,
  type Language,
} from "@hatchport/domain";
import { parse } from "node-html-parser";
import { describe, expect, test } from "vitest";

import { renderDealRecord } from "@/utils/record/renderDealRecord";

import { buildProof, buildShipment } from "../../support/dealCommands";
import { buildFullDealLog, DealLog, getFileHash } from "../../support/dealLogs";
import { createTextFunction } from "../../support/texts";

function renderRecord({ deal, events }: DealLog, language: Language = "en", texts: DealText[] = []) {
  const options = { exporterId: deal.sellerId, exportedAt: 0, language, t: createTextFunction(language) };
  return parse(renderDealRecord(buildDealRecord(deal, events, texts), options));
}

function getSectionText(log: DealLog, heading: string) {
  const sections = renderRecord(log).querySelectorAll("section");
  return sections.find((section) => section.querySelector("h2")!.text === heading)!.text;
}

describe("content", () => {
  const log = buildFullDealLog((field) => field);

  test("shows the fingerprint of the deal", () => {
    expect(renderRecord(log).querySelector(".fingerprint code")!.text).toBe(getDealFingerprint(log.deal));
  });

  test("shows each event with its hash, in order", () => {
    const eventTexts = renderRecord(log)
      .querySelectorAll(".event")
      .map((element) => element.text);
    expect(eventTexts).toEqual(log.events.map((event) => expect.stringContaining(event.hash)));
  });

  test("gives event times in UTC", () => {
    expect(renderRecord(log).querySelector(".event time")!.text).toBe("2026-03-01 23:30:05 UTC");
  });

  test.each([
    ["Summary", "550.00 EUR · Refund sent"],
    ["Offers", "460.00 EUR"],
    ["Offers", "550.00 EUR"],
    ["Payment proofs", getFileHash("rejected-proof")],
    ["Payment proofs", "proofReason"],
    ["Papers", getFileHash("paper")],
    ["Shipment", "newTracking"],
    ["Events", getFileHash("photo")],
  ])("the section %s contains %s", (heading, expectedText) => {
    expect(getSectionText(log, heading)).toContain(expectedText);
  });

  test("says that a section is empty", () => {
    expect(getSectionText(new DealLog(), "Payment proofs")).toContain("None on record.");
  });

  test("flags a reused proof file", () => {
    const command = { type: "uploadProof", fileUrl: "proof", proof: buildProof() } as const;
    const reusedLog = new DealLog().acceptOffer().runCommand("buyer", command, { isProofReused: true });
    expect(getSectionText(reusedLog, "Payment proofs")).toContain("used this file as a proof before");
  });

  test("names the proof that a cancellation left unanswered", () => {
    const cancelledLog = new DealLog()
      .acceptOffer()
      .runCommand("buyer", { type: "uploadProof", fileUrl: "proof", proof: buildProof() })
      .runCommand("seller", { type: "cancelDeal", reason: "" });
    expect(renderRecord(cancelledLog).querySelectorAll(".event").at(-1)!.text).toContain("Proof 1");
  });

  test("shows a deleted party as Deleted user", () => {
    const deletedLog = new DealLog();
    deletedLog.deal.parties[deletedLog.deal.buyerId] = DELETED_TRADER;
    expect(renderRecord(deletedLog).querySelector(".event .byline")!.text).toContain("Deleted user");
  });

  test.each(LANGUAGE_CODES)("renders in language=%s without a missing text", (language) => {
    expect(renderRecord(log, language).querySelector("html")!.getAttribute("lang")).toBe(language);
  });
});

describe("translations", () => {
  const log = new DealLog({ note: "Frisst sie?" });
  const lineText: DealText = {
    original: log.deal.items[0].description,
    authorId: "haruto",
    sourceLang: "en",
    translations: {},
  };
  const noteText: DealText = {
    original: "Frisst sie?",
    authorId: "haruto",
    sourceLang: "de",
    translations: { en: "Is she eating?" },
  };

  test.each<Language>(["en", "de"])(
    "puts the original beside its translation for language=%s",
    (language) => {
      const versions = renderRecord(log, language, [noteText])
        .querySelector(".versions")!
        .querySelectorAll("bdi");
      expect(versions.map((element) => element.text)).toEqual(["Frisst sie?", "Is she eating?"]);
    },
  );

  test("has no warning when every text is readable", () => {
    expect(renderRecord(log, "en", [lineText, noteText]).text).not.toContain("Translation unavailable");
  });

  test.each([
    ["failed", [lineText, { ...noteText, translations: {}, translationFailed: true }]],
    ["has not arrived", [lineText]],
  ])("warns when a translation %s", (_description, texts) => {
    expect(renderRecord(log, "en", texts).text).toMatch(/Frisst sie\?\s*Translation unavailable/);
  });
});

describe("typed markup", () => {
  const createMarkup = (field: string) =>
    `</bdi></td></style><mark id="x">${field} &amp; '{{a}}' $t(common.back)</mark><!--`;

  test("appears as text in every field", () => {
    const typedTexts: string[] = [];
    const record = renderRecord(
      buildFullDealLog((field) => {
        typedTexts.push(createMarkup(field));
        return createMarkup(field);
      }),
    );
    expect(record.querySelectorAll("mark")).toEqual([]);
    expect(typedTexts.filter((text) => !record.text.includes(text))).toEqual([]);
  });

  test("appears as text in the location of a hand-over", () => {
    const shipment = buildShipment({ method: "show", location: createMarkup("location") });
    const log = new DealLog()
      .acceptOffer()
      .payAmount(46_000)
      .runCommand("seller", { type: "addShipment", shipment });
    expect(getSectionText(log, "Shipment")).toContain(shipment.location);
  });

  test("appears as text in a translation", () => {
    const translation = createMarkup("translation");
    const text: DealText = {
      original: "Hallo",
      authorId: "haruto",
      sourceLang: "de",
      translations: { en: translation },
    };
    expect(renderRecord(new DealLog({ note: "Hallo" }), "en", [text]).text).toContain(translation);
  });
});
