import type { ItemSex } from "../item";
import { createVocabulary } from "./vocabulary";

const BLANK_CELL = /^(?:[-–—?]*|#?n\/?a|null|none|nan|unknown|unbekannt|不明|未知)$/i;

/** Whether a cell is empty or holds a placeholder such as `-` or `N/A`. */
export function isBlankCell(text: string): boolean {
  return BLANK_CELL.test(text);
}

const findSexWord = createVocabulary<ItemSex>({
  male: "male, males, m, ♂, macho, männlich, männchen, maschio, man, mannetje, mannelijk, samiec, オス, 雄, 公, 雄性",
  female: `female, females, f, ♀, hembra, h, weiblich, weibchen, w, femelle, femmina, fêmea, vrouw, vrouwtje,
    vrouwelijk, v, samica, メス, 雌, 母, 雌性`,
  unknown: `unsexed, u, mixed, pair, sin sexar, desconocido, unbestimmt, non sexé, inconnu, indéterminé,
    non sessato, sconosciuto, indefinido, desconhecido, onbekend, nieznana, ns, 未判別, 未判定`,
});

/** Reads a word, or the breeders' notation in which `1.0` is a male and `0.1` a female. */
export function findSex(text: string): ItemSex | undefined {
  if (!/^\d+([.,]\d+){1,2}$/.test(text)) return findSexWord(text);
  const [maleCount, femaleCount, unsexedCount = 0] = text.split(/[.,]/).map(Number);
  if (unsexedCount > 0 || maleCount > 0 === femaleCount > 0) return "unknown";
  return maleCount > 0 ? "male" : "female";
}

export const findFlag = createVocabulary({
  yes: `yes, y, true, t, 1, x, ✓, public, active, sí, verdadero, ja, j, wahr, oui, vrai, vero, sim, verdadeiro,
    waar, tak, prawda, はい, 公開, 是, 公开`,
  no: `no, n, false, f, 0, private, unlisted, hidden, inactive, expired, falso, nein, falsch, non, faux, não, nee,
    onwaar, nie, fałsz, いいえ, 非公開, 否, 不公开`,
});

export const findSaleState = createVocabulary({
  forSale: `for sale, available, active, listed, in stock, en venta, disponible, zu verkaufen, verfügbar,
    abzugeben, à vendre, in vendita, disponibile, à venda, disponível, te koop, beschikbaar, na sprzedaż,
    dostępny, dostępna, 販売中, 在售, 可售`,
  sold: `sold, sold out, vendido, vendida, verkauft, vendu, vendue, venduto, venduta, verkocht, sprzedany,
    sprzedana, 売却済み, 売約済み, 完売, 已售, 已售出`,
  notForSale: `not for sale, nfs, on hold, hold, reserved, breeder, holdback, pet, loaned, archived, deleted,
    private, unlisted, reservado, reservada, reserviert, unverkäuflich, zuchttier, réservé, riservato,
    prenotato, gereserveerd, rezerwacja, zarezerwowany, 予約済み, 非売品, 已预订, 非卖品`,
});

export const findPriceWord = createVocabulary({
  onRequest: `inquire, enquire, ask, poa, tbd, tba, nfs, on request, price on request, consultar, a consultar,
    auf anfrage, sur demande, su richiesta, sob consulta, op aanvraag, do uzgodnienia, 応相談, 询价, 面议`,
});
