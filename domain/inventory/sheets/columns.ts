import { normalizeSearchText } from "../../common";
import { getSymbolCurrencies } from "../../money/currencySymbols";
import { createVocabulary, toVocabularyKey } from "./vocabulary";

/** Header names in English, Spanish, German, French, Italian, Portuguese, Dutch, Polish, Japanese and Chinese. */
const HEADER_NAMES = {
  species: `species, category, common name, animal type, especie, especies, art, tierart, spezies, espèce,
    specie, soort, diersoort, gatunek, 種, 種類, 種名, 物种, 种类`,
  morph: `morph, morphs, traits, morph/traits, genes, genetics, mutation, fase, morfo, mutación, genética,
    morphe, farbform, farbmorphe, genetik, phase, génétique, mutazione, mutação, kleurslag, mutatie, odmiana,
    morfa, モルフ, 品種, 基因, 品系, 变异`,
  title:
    "title, name, animal name, título, nombre, titel, titre, nom, titolo, nome, naam, nazwa, imię, tytuł, 名前, タイトル, 名称, 名字, 标题",
  animalId: `animal id, id, ref, reference, code, sku, stock id, código, referencia,
    tier id, tiernummer, tier nr, kennung, identifiant, codice, diernummer, identyfikator, 管理番号, 個体番号, 编号`,
  sex: "sex, gender, sexo, geschlecht, sexe, sesso, geslacht, płeć, 性別, 雌雄, 性别",
  hatchDate: `hatch date, hatched, hatch, hatch year, date hatched, dob, date of birth, birth date, born, year,
    fecha de nacimiento, fecha de eclosión, nacimiento, año, schlupfdatum, schlupf, geschlüpft, geburtsdatum,
    geboren, jahrgang, date de naissance, date d'éclosion, naissance, éclosion, année, data di nascita,
    data di schiusa, nascita, anno, data de nascimento, data de eclosão, nascimento, geboortedatum,
    uitkomstdatum, data urodzenia, data wyklucia, data klucia, rocznik, 孵化日, 生年月日, 誕生日, 孵化日期, 出生日期`,
  price: `price, unit price, asking price, sale price, retail price, price each, precio, preis, verkaufspreis,
    prix, prezzo, preço, prijs, vraagprijs, cena, 価格, 値段, 販売価格, 价格, 售价, 单价`,
  currency:
    "currency, moneda, divisa, währung, devise, monnaie, valuta, moeda, munt, waluta, 通貨, 货币, 币种",
  quantity: `quantity, qty, count, stock, cantidad, anzahl, menge, stück, stückzahl, quantité, qté, quantità,
    quantidade, qtd, aantal, ilość, liczba, 数量, 匹数, 在庫数`,
  status: "status, state, availability, estado, statut, état, stato, stan, 状態, ステータス, 状态",
  listed: `listed, visibility, visible, enabled, public, for sale, available, en venta, sichtbar, zu verkaufen,
    à vendre, in vendita, à venda, te koop, na sprzedaż, 公開, 公开, 上架`,
  photos: `photos, photo, photo url, photo urls, photo link, photo links, image, images, image url, image urls,
    picture, pictures, foto, fotos, imagen, bild, bilder, immagine, imagem, zdjęcie, zdjęcia, 写真, 画像, 照片, 图片`,
  description: `description, desc, descripción, beschreibung, descrizione, descrição, beschrijving,
    omschrijving, opis, 説明, 描述, 说明`,
  privateNote: `private notes, private note, notes, note, comments, comment, remarks, notas, nota, observaciones,
    notiz, notizen, bemerkung, bemerkungen, remarques, observações, notities, opmerkingen, uwagi, notatki, メモ,
    備考, 备注`,
  isGroup: "is group, sold as group",
  groupSize: "group size",
  sourceUrl: "mm url, source url, listing url",
  itemId: "hatchport id",
};

export type SheetField = keyof typeof HEADER_NAMES;

export const SHEET_FIELDS = Object.keys(HEADER_NAMES) as SheetField[];

/** The user's choice of field by column index. Null leaves the column out. */
export type ColumnMapping = Record<number, SheetField | null>;

export interface SheetColumn {
  index: number;
  header: string;
  /** The first value in the column. */
  sample: string;
  field: SheetField | null;
  /** A private or wholesale column, which can fill only the private note. */
  isPrivate: boolean;
}

export type SheetOrigin = "morphMarket" | "hatchport" | "custom";

const REPEATABLE_FIELDS: SheetField[] = ["photos", "listed", "privateNote"];
/** Vague names, which get their field only if no other header names it. */
const FALLBACK_KEYS = ["category", "name", "year", "id", "code", "state", "stock"];
const PRIVATE_HEADER =
  /wholesale|priva[td]|prive|prywat|mayorista|grosshandel|grossiste|ingrosso|atacado|groothandel|hurtow|卸|批发/;
const MORPH_MARKET_KEYS = ["title", "animalid", "maturity", "traits", "photourls", "mmurl"];
const MIN_MORPH_MARKET_KEY_COUNT = 2;
/** The columns that `formatInventorySheet` derives from an item's stock and deals. They are not read back. */
const DERIVED_EXPORT_KEYS = ["reserved", "status"];

const findHeaderName = createVocabulary(HEADER_NAMES);

/** Returns the currency symbol or code at the end of a header such as `Price (USD)` or `Preis in €`. */
export function findHeaderCurrencySymbol(header: string): string | undefined {
  const symbol = /[\s_([]([^\s_()[\]]+)[)\]]?$|([$€£¥])$/.exec(header.normalize("NFKC"))?.slice(1).join("");
  return symbol && getSymbolCurrencies(symbol).length > 0 ? symbol : undefined;
}

export function findHeaderField(header: string): SheetField | undefined {
  const key = toVocabularyKey(header);
  const currencySymbol = findHeaderCurrencySymbol(header);
  const priceName = currencySymbol && key.slice(0, -currencySymbol.length).replace(/(in|en|em|w)$/, "");
  if (priceName && findHeaderName(priceName) === "price") return "price";
  return findHeaderName(key.replace(/\d$/, "")) === "photos" ? "photos" : findHeaderName(key);
}

export function detectSheetOrigin(headers: string[]): SheetOrigin {
  const keys = headers.map(toVocabularyKey);
  const keyCount = MORPH_MARKET_KEYS.filter((key) => keys.includes(key)).length;
  if (keys.includes("category") && keyCount >= MIN_MORPH_MARKET_KEY_COUNT) return "morphMarket";
  return keys.some((key) => findHeaderName(key) === "itemId") ? "hatchport" : "custom";
}

/** Gives each column its field: the user's choice, or else the field that its header names if that is free. */
export function mapColumns(headers: string[], samples: string[], mapping: ColumnMapping = {}): SheetColumn[] {
  const usedFields = new Set(Object.values(mapping));
  // The status in an export is derived from the stock, so only its quantity and listing are read back.
  if (detectSheetOrigin(headers) === "hatchport") usedFields.add("status");

  function claimField({ index, header, isPrivate }: SheetColumn): SheetField | null {
    if (mapping[index] === null) return null;
    if (isPrivate) return "privateNote";
    if (mapping[index]) return mapping[index];
    const field = findHeaderField(header);
    if (!field || (usedFields.has(field) && !REPEATABLE_FIELDS.includes(field))) return null;
    usedFields.add(field);
    return field;
  }

  const columns = headers.map((header, index): SheetColumn => {
    const isPrivate = PRIVATE_HEADER.test(normalizeSearchText(header));
    return { index, header, sample: samples[index], field: null, isPrivate };
  });
  const isFallback = ({ header }: SheetColumn): boolean => FALLBACK_KEYS.includes(toVocabularyKey(header));
  const claimOrder = [...columns.filter((column) => !isFallback(column)), ...columns.filter(isFallback)];
  for (const column of claimOrder) column.field = claimField(column);
  return columns;
}

/** Returns the columns whose values an import loses. The derived columns of an export are not among them. */
export function findUnusedColumns(columns: SheetColumn[]): SheetColumn[] {
  const origin = detectSheetOrigin(columns.map(({ header }) => header));
  const derivedKeys = origin === "hatchport" ? DERIVED_EXPORT_KEYS : [];
  return columns.filter(
    ({ header, field, sample }) => !field && sample !== "" && !derivedKeys.includes(toVocabularyKey(header)),
  );
}

/** Returns `mapping` with `field` assigned to one column, and taken from any other that may not share it. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: SheetField | null,
): ColumnMapping {
  const isShareable = field === null || REPEATABLE_FIELDS.includes(field);
  const otherEntries = Object.entries(mapping).filter(([, other]) => isShareable || other !== field);
  return { ...Object.fromEntries(otherEntries), [columnIndex]: field };
}
