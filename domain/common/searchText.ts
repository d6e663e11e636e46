/** Letters that Unicode decomposition does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = { ß: "ss", ł: "l", ø: "o", đ: "d", æ: "ae", œ: "oe", ı: "i" };

/** Folds case, accents, character width and white space, so that `Müller` matches `MULLER`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßłøđæœı]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, " ")
    .normalize("NFC")
    .trim();
}
