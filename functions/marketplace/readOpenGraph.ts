import type { HTMLElement } from "node-html-parser";

import type { PageFields } from "./parseListingPage";

export function readOpenGraph(page: HTMLElement): PageFields {
  const tags = page.getElementsByTagName("meta");

  function getContent(property: string): string | undefined {
    const tag = tags.find(({ attributes }) => (attributes.property ?? attributes.name) === property);
    return tag?.getAttribute("content");
  }

  return {
    title: getContent("og:title"),
    image: getContent("og:image"),
    price: getContent("product:price:amount") ?? getContent("og:price:amount"),
    currency: getContent("product:price:currency") ?? getContent("og:price:currency"),
  };
}
