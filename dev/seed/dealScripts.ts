import type { DealRole, OfferTerms } from "@hatchport/domain";

import type { SeedTraderId } from "./conversationScripts";
import {
  acceptOffer,
  acknowledgeProof,
  addPaper,
  addShipment,
  buildCostLine,
  buildItemLine,
  confirmShipDate,
  counterOffer,
  getDateInDays,
  uploadProof,
  type CommandBuilder,
  type SeedCommand,
} from "./dealSteps";

export interface DealScript {
  id: string;
  sellerId: SeedTraderId;
  buyerId: SeedTraderId;
  firstOffer: [actor: DealRole, hoursAgo: number, terms: Partial<OfferTerms> & Pick<OfferTerms, "lines">];
  steps: [actor: DealRole, hoursAgo: number, command: SeedCommand | CommandBuilder][];
  /** Each text of the script, and its translation into the other party's language. */
  translations?: Record<string, string>;
}

const JONAS_BANK_DETAILS: SeedCommand = {
  type: "setPaymentInstructions",
  text: "Jonas Müller\nIBAN DE00 1234 5678 0000 1234 56\nBIC SAMPDEXX",
};

// prettier-ignore
export const DEAL_SCRIPTS: DealScript[] = [
  {
    id: "seed-negotiating", sellerId: "jonas", buyerId: "maya",
    firstOffer: ["buyer", 2.5, { lines: [buildItemLine("jonas-3", 2, 21_000)], note: "These two could travel in the same box." }],
    steps: [
      ["seller", 2.1, counterOffer({ lines: [buildItemLine("jonas-3", 2, 23_000)], shippingTerms: "Versand mit der laufenden Bestellung", note: "Treffen wir uns in der Mitte?" })],
    ],
    translations: {
      "These two could travel in the same box.": "Die beiden könnten in derselben Box reisen.",
      "Versand mit der laufenden Bestellung": "Ships with the current order",
      "Treffen wir uns in der Mitte?": "Shall we meet in the middle?",
    },
  },
  {
    id: "seed-agreed", sellerId: "jonas", buyerId: "maya",
    firstOffer: ["seller", 49, {
      lines: [buildItemLine("jonas-4", 1, 120_000), buildCostLine("Luftfracht", 35_500), buildCostLine("Ausfuhrgenehmigung", 4500)],
      deposit: { amountMinor: 40_000, balanceDueOn: getDateInDays(24) },
    }],
    steps: [
      ["buyer", 47, acceptOffer],
      ["seller", 46, JONAS_BANK_DETAILS],
      ["buyer", 44, uploadProof],
      ["seller", 29, acknowledgeProof],
      ["seller", 28, addPaper({ kind: "exportPermit", provider: "seller" })],
    ],
    translations: { Luftfracht: "Air freight", Ausfuhrgenehmigung: "Export permit" },
  },
  {
    id: "seed-cross-border", sellerId: "jonas", buyerId: "haruto",
    firstOffer: ["buyer", 1010, { lines: [buildItemLine("jonas-7", 1, 70_000)], note: "成田空港で受け取れます。" }],
    steps: [
      ["seller", 1002, counterOffer({
        lines: [buildItemLine("jonas-7", 1, 75_000), buildCostLine("Luftfracht", 39_000), buildCostLine("Genehmigungen", 6000)],
        deposit: { amountMinor: 30_000, balanceDueOn: getDateInDays(-10) },
        shippingTerms: "Lebende Ankunft garantiert. Bitte melde Probleme innerhalb von zwei Stunden mit Foto.",
        note: "Die Papiere dauern etwa vier Wochen.",
      })],
      ["buyer", 990, acceptOffer],
      ["seller", 985, JONAS_BANK_DETAILS],
      ["buyer", 970, { type: "setDeliveryDetails", text: "Haruto Sato\nCargo Terminal, Narita Airport (NRT)\nChiba, Japan" }],
      ["buyer", 965, uploadProof],
      ["seller", 915, acknowledgeProof],
      ["seller", 910, addPaper({ kind: "proofOfOrigin", provider: "seller", number: "JM-2404" })],
      ["seller", 340, addPaper({ kind: "exportPermit", provider: "seller", number: "E-04127", expiresOn: getDateInDays(165) })],
      ["buyer", 300, addPaper({ kind: "importPermit", provider: "buyer", number: "JP-88213", expiresOn: getDateInDays(78) })],
      ["buyer", 295, uploadProof],
      ["seller", 245, acknowledgeProof],
      ["seller", 220, { type: "holdForWeather", note: "In Frankfurt ist die ganze Woche Frost angesagt." }],
      ["seller", 125, { type: "proposeShipDate", date: getDateInDays(-1) }],
      ["buyer", 115, confirmShipDate],
      ["seller", 50, addPaper({ kind: "healthCertificate", provider: "seller", number: "VET-3391", expiresOn: getDateInDays(8) })],
      ["seller", 24, addShipment({ carrier: "DHL", tracking: "0034043416", notes: "Zwei Wärmepacks liegen bei." })],
    ],
    translations: {
      "成田空港で受け取れます。": "Ich kann das Tier am Flughafen Narita abholen.",
      Luftfracht: "航空運賃",
      Genehmigungen: "許可申請費用",
      "Lebende Ankunft garantiert. Bitte melde Probleme innerhalb von zwei Stunden mit Foto.": "生体の到着を保証します。問題があれば2時間以内に写真を添えてご連絡ください。",
      "Die Papiere dauern etwa vier Wochen.": "書類の準備に4週間ほどかかります。",
      "In Frankfurt ist die ganze Woche Frost angesagt.": "フランクフルトは今週ずっと氷点下の予報です。",
      "Zwei Wärmepacks liegen bei.": "カイロを2個同梱しています。",
    },
  },
  {
    id: "seed-paid", sellerId: "maya", buyerId: "lucia",
    firstOffer: ["buyer", 260, { lines: [buildItemLine("maya-5", 1, 30_000)] }],
    steps: [["seller", 255, acceptOffer], ["buyer", 230, uploadProof], ["seller", 180, acknowledgeProof]],
  },
  {
    id: "seed-paid-show", sellerId: "jonas", buyerId: "zofia",
    firstOffer: ["seller", 170, { lines: [buildItemLine("jonas-6", 2, 5500)], shippingTerms: "Übergabe auf der Börse in Hamm" }],
    steps: [
      ["buyer", 168, acceptOffer], ["buyer", 160, uploadProof], ["seller", 140, acknowledgeProof],
      ["buyer", 52, { type: "proposeShipDate", date: getDateInDays(19) }],
    ],
    translations: { "Übergabe auf der Börse in Hamm": "Odbiór na giełdzie w Hamm" },
  },
  {
    id: "seed-proof", sellerId: "jonas", buyerId: "lucia",
    firstOffer: ["buyer", 70, { lines: [buildItemLine("jonas-6", 1, 6000)] }],
    steps: [["seller", 66, acceptOffer], ["seller", 65, JONAS_BANK_DETAILS], ["buyer", 20, uploadProof]],
  },
  {
    id: "seed-shipped", sellerId: "haruto", buyerId: "maya",
    firstOffer: ["seller", 96, { lines: [buildItemLine("haruto-2", 1, 45_000), buildCostLine("送料", 38_000)] }],
    steps: [
      ["buyer", 92, acceptOffer], ["buyer", 90, uploadProof], ["seller", 60, acknowledgeProof],
      ["seller", 14, addShipment({ carrier: "FedEx", tracking: "770012345678" })],
    ],
    translations: { 送料: "Shipping" },
  },
  {
    id: "seed-completed", sellerId: "maya", buyerId: "jonas",
    firstOffer: ["buyer", 1300, { lines: [buildItemLine("maya-3", 3, 6500)] }],
    steps: [
      ["seller", 1295, acceptOffer], ["buyer", 1270, uploadProof], ["seller", 1220, acknowledgeProof],
      ["seller", 650, addShipment({ method: "show", location: "Hamm" })],
      ["buyer", 648, { type: "confirmDelivery" }],
    ],
  },
  {
    id: "seed-cancelled", sellerId: "maya", buyerId: "jonas",
    firstOffer: ["seller", 500, { lines: [buildItemLine("maya-6", 1, 38_000)], deposit: { amountMinor: 9500, balanceDueOn: getDateInDays(7) } }],
    steps: [
      ["buyer", 490, acceptOffer], ["buyer", 480, uploadProof], ["seller", 430, acknowledgeProof],
      ["seller", 130, { type: "cancelDeal", reason: "He has skipped three meals, and I won't ship him like this." }],
      ["seller", 128, { type: "markRefundSent", reference: "REFUND-2607" }],
    ],
    translations: { "He has skipped three meals, and I won't ship him like this.": "Er hat drei Mahlzeiten ausgelassen, und so verschicke ich ihn nicht." },
  },
];
