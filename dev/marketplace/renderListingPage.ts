import type { SampleListing } from "./sampleListings";

function renderJsonLd({ title, price, currency }: SampleListing, imageUrl: string): string {
  const product = {
    "@context": "https://schema.org",
    "@type": "Product",
    name: title,
    image: [imageUrl],
    offers: { "@type": "Offer", price, priceCurrency: currency },
  };
  return `<script type="application/ld+json">${JSON.stringify(product)}</script>`;
}

function renderOpenGraph({ title, price, currency }: SampleListing, imageUrl: string): string {
  return `<meta property="og:title" content="${title}">
    <meta property="og:image" content="${imageUrl}">
    <meta property="product:price:amount" content="${price}">
    <meta property="product:price:currency" content="${currency}">`;
}

export function renderListingPage(listing: SampleListing, imageUrl: string): string {
  const renderMetadata = listing.format === "jsonLd" ? renderJsonLd : renderOpenGraph;
  return `<!doctype html>
<html lang="en">
  <head>
    <title>${listing.title}</title>
    ${renderMetadata(listing, imageUrl)}
  </head>
  <body>
    <h1>${listing.title}</h1>
    <p>${listing.price} ${listing.currency}</p>
    <img src="${imageUrl}" alt="">
  </body>
</html>`;
}
