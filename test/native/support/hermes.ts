/** Features that Node has and that Hermes lacks on at least one phone platform. */
const MISSING_FEATURES: [owner: object, names: string[]][] = [
  [
    Intl,
    [
      "DisplayNames",
      "DurationFormat",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ],
  ],
  [Intl.NumberFormat.prototype, ["formatToParts", "formatRange", "formatRangeToParts"]],
  [Intl.DateTimeFormat.prototype, ["formatToParts", "formatRange", "formatRangeToParts"]],
  [Array.prototype, ["toSorted"]],
  [Array, ["fromAsync"]],
  [String.prototype, ["isWellFormed", "toWellFormed"]],
  [Promise, ["withResolvers"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
];

for (const [owner, names] of MISSING_FEATURES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
