import { WORD_END, WORD_START } from "../characterClasses";
import { buildAlternation } from "../wordList";

const CURRENCY_CODE = buildAlternation(Intl.supportedValuesOf("currency").join(","));

const UNIT = buildAlternation(`
  eur, usd, gbp, chf, pln, jpy, cny, rmb, brl, euro, euros, dollar, dollars, dólar, dólares, dollari, dolarów
  bucks, pound, pounds, francs, franken, pesos, reais, yen, yuan, zł, zl, złoty, złote, złotych, kr, kč
  k, mil, mille, mila, mio, tys, thousand, hundred, grand, million
  mg, g, gr, gram, grams, gramm, gramme, grammes, grammi, gramos, gramas, gramy, gramów, kg, kilo, kilos
  oz, lb, lbs, mm, cm, km, ft, ml, m(?!['’])
`);
const CJK_CURRENCY = buildAlternation("円, 日元, 美元, 欧元, 英镑, 人民币, 元, 块钱, ユーロ, ドル, ポンド");
const CJK_UNIT = buildAlternation("十, 百, 千, 万, 億, 亿, 块, 克, 公斤, 斤, 厘米, グラム, キロ, センチ");

/** A word with a digit in it: a number, but also `450g` or `1Z999AA10123456784`. */
const DIGIT_WORD = String.raw`\p{sc=Latin}*\p{N}[\p{sc=Latin}\p{N}]*`;
const NUMBER = String.raw`${WORD_START}${DIGIT_WORD}(?:[.,:'’/_．，-]${DIGIT_WORD})*`;
const CURRENCY_PREFIX = String.raw`(?:${WORD_START}(?:[a-z]{1,2}\$|eur|usd|gbp|chf|rmb)|\p{Sc})\p{Zs}?`;
const SIGN = String.raw`(?:[#~±+−]|(?<!\S)[.-])`;
const SUFFIX = String.raw`[.,][-–]|\p{Zs}?(?:[%％℃]|\p{Sc}|°(?:\p{Zs}?[cf]${WORD_END})?|${UNIT}${WORD_END}|${CJK_CURRENCY}|${CJK_UNIT})`;

/** Numbers, sex ratios, dates, prices and weights, each with its sign, currency and unit. */
export const FIGURE_PATTERNS = [
  new RegExp(`(?:${CURRENCY_PREFIX})?${SIGN}?${NUMBER}(?:${SUFFIX}){0,4}`, "giu"),
  new RegExp(String.raw`(?<=\d\p{Zs})${CURRENCY_CODE}${WORD_END}`, "gu"),
  new RegExp(String.raw`${WORD_START}${CURRENCY_CODE}(?=\p{Zs}\d)`, "gu"),
  new RegExp(`[〇零一二两三四五六七八九十百千万]{1,12}${CJK_CURRENCY}`, "gu"),
  /(?:\p{N}{2,4}年)?\p{N}{1,2}月(?:\p{N}{1,2}[日号])?/gu,
];
