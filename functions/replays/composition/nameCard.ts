import { COLORS } from "./format";
import type { SceneTile } from "./scenes";

const WORD_JOINER = "\u2060";
const WIDE_CHARACTER_PATTERN = /[\u2E80-\u{10FFFF}A-Zmw]/u;
/** libass cannot draw colour emoji, and would show an empty box. */
const EMOJI_PATTERN = /[\p{Emoji_Presentation}\p{Variation_Selector}]/gu;

/** Makes `text` literal in an ASS subtitle, where braces hold commands and a backslash starts an escape. */
function escapeSubtitleText(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replaceAll("\\", `\\${WORD_JOINER}`)
    .replace(/[{}]/g, "\\$&");
}

function toSubtitleColor(rgb: string): string {
  return `&H${rgb.slice(4, 6)}${rgb.slice(2, 4)}${rgb.slice(0, 2)}&`;
}

/** libass wraps only at spaces, so the font shrinks until the longest word fits. */
function getNameFontSize(name: string, maxSize: number, maxWidth: number): number {
  const wordWidths = name
    .split(/\s/)
    .map((word) =>
      [...word].reduce((sum, character) => sum + (WIDE_CHARACTER_PATTERN.test(character) ? 0.95 : 0.6), 0),
    );
  return Math.floor(Math.min(maxSize, maxWidth / Math.max(...wordWidths)));
}

/** Four Bézier curves in the ASS drawing language. */
function getCirclePath(radius: number): string {
  const [near, middle, far, end] = [0.448, 1, 1.552, 2].map((factor) => Math.round(factor * radius));
  return [
    `m ${middle} 0`,
    `b ${far} 0 ${end} ${near} ${end} ${middle}`,
    `b ${end} ${far} ${far} ${end} ${middle} ${end}`,
    `b ${near} ${end} 0 ${far} 0 ${middle}`,
    `b 0 ${near} ${near} 0 ${middle} 0`,
  ].join(" ");
}

/**
 * Returns an ASS subtitle file that draws a disc with an initial above the name. The name reaches ffmpeg
 * only through this file, and libass finds a font for each script in it.
 */
export function createNameCardScript({ name: displayName, width, height }: SceneTile): string {
  const name = displayName.replace(EMOJI_PATTERN, "").trim();
  const radius = Math.round(Math.min(width, height, 560) * 0.17);
  const margin = Math.round(width * 0.06);
  const [initial] = new Intl.Segmenter().segment(name.toUpperCase());
  const discPosition = `\\an5\\pos(${width / 2},${height / 2 - radius / 2})`;
  const nameSize = getNameFontSize(name, radius * 0.65, width - 2 * margin);
  const lines = initial
    ? [
        `{${discPosition}\\c${toSubtitleColor(COLORS.disc)}\\p1}${getCirclePath(radius)}`,
        `{${discPosition}\\fs${radius}}${escapeSubtitleText(initial.segment)}`,
        `{\\an8\\pos(${width / 2},${height / 2 + radius * 0.75})\\fs${nameSize}}${escapeSubtitleText(name)}`,
      ]
    : [];
  return [
    "[Script Info]",
    "ScriptType: v4.00+",
    `PlayResX: ${width}`,
    `PlayResY: ${height}`,
    "[V4+ Styles]",
    "Format: Name, Fontname, Fontsize, PrimaryColour, Bold, Outline, Shadow, MarginL, MarginR",
    `Style: Card,Sans,${nameSize},${toSubtitleColor(COLORS.text)},-1,0,0,${margin},${margin}`,
    "[Events]",
    "Format: Layer, Start, End, Style, Text",
    ...lines.map((line, layer) => `Dialogue: ${layer},0:00:00.00,0:00:01.00,Card,${line}`),
    "",
  ].join("\n");
}
