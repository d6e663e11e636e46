@tailwind base;
@tailwind components;
@tailwind utilities;

/* Breaks Japanese between phrases, and avoids a last line of one word. Phones ignore element selectors. */
body {
  line-break: strict;
  text-wrap-style: pretty;
  word-break: auto-phrase;
}
