import { getListingNumber } from "@hatchport/domain";
import type { HTMLElement } from "node-html-parser";
import * as z from "zod";

import type { PageFields } from "./parseListingPage";

/** JSON-LD allows a list wherever it allows a value. A malformed property counts as absent. */
function createPropertySchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z
    .preprocess((value) => (Array.isArray(value) ? value[0] : value), schema)
    .optional()
    .catch(undefined);
}

const textSchema = createPropertySchema(z.union([z.string(), z.number().transform(String)]));

const productSchema = z.object({
  "@type": z.unknown().refine((type) => [type].flat().includes("Product")),
  url: textSchema,
  name: textSchema,
  image: createPropertySchema(
    z.union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)]),
  ),
  offers: createPropertySchema(z.object({ price: textSchema, priceCurrency: textSchema, url: textSchema })),
});

type Product = z.infer<typeof productSchema>;

function parseNodes(json: string): unknown[] {
  try {
    return [JSON.parse(json)].flat().flatMap((node) => node?.["@graph"] ?? node);
  } catch {
    return [];
  }
}

function getProductNumber(product: Product): string | undefined {
  return getListingNumber(product.url ?? product.offers?.url ?? "");
}

/** A page can also describe related animals, so a product must name this listing or be the only one. */
function findOwnProduct(products: Product[], url: string): Product | undefined {
  if (products.length === 1 && !getProductNumber(products[0])) return products[0];
  return products.find((product) => getProductNumber(product) === getListingNumber(url));
}

export function readJsonLd(page: HTMLElement, url: string): PageFields {
  const products = page
    .getElementsByTagName("script")
    .filter((script) => script.getAttribute("type") === "application/ld+json")
    .flatMap((script) => parseNodes(script.rawText))
    .flatMap((node) => productSchema.safeParse(node).data ?? []);
  const product = findOwnProduct(products, url);
  return {
    title: product?.name,
    image: product?.image,
    price: product?.offers?.price,
    currency: product?.offers?.priceCurrency,
  };
}
