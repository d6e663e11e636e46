/** How a morph looks. Colours are `0xRRGGBB`. */
export interface Appearance {
  body: "snake" | "gecko";
  pattern: "blotches" | "piebald" | "stripe" | "saddles" | "spots";
  groundColor: number;
  patternColor: number;
  eyeColor?: number;
}
