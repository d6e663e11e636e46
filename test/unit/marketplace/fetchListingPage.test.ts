import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";

import {
  fetchListingPage,
  MAX_PAGE_BYTES,
  MAX_REDIRECT_COUNT,
} from "@hatchport/functions/marketplace/fetchListingPage";
import type { MarketplaceFetch } from "@hatchport/functions/marketplace/marketplaceFetch";
import express, { type RequestHandler } from "express";
import { expect, onTestFinished, test } from "vitest";

const PATH = "/us/c/reptiles/1";
const LISTING_URL = `https://www.morphmarket.com${PATH}`;

/** Starts a local server that receives every request, whatever host the request names. */
async function startMarketplace(handler: RequestHandler) {
  const server: Server = express().use(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const requestedUrls: string[] = [];
  const marketplaceFetch: MarketplaceFetch = (url, init) => {
    requestedUrls.push(url);
    return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${new URL(url).pathname}`, init);
  };
  return { marketplaceFetch, requestedUrls };
}

test("follows a redirect to another listing address", async () => {
  const { marketplaceFetch } = await startMarketplace((request, response) => {
    if (request.path === PATH) response.redirect(301, "/eu/c/reptiles/1/");
    else response.send("<p>Königspython</p>");
  });

  expect(await fetchListingPage(marketplaceFetch, LISTING_URL)).toBe("<p>Königspython</p>");
});

test.each([`https://morphmarket.com@other.test${PATH}`, `https://morphmarket.com.other.test${PATH}`])(
  "never requests %s",
  async (url) => {
    const { marketplaceFetch, requestedUrls } = await startMarketplace((_request, response) =>
      response.send("<p></p>"),
    );

    await expect(fetchListingPage(marketplaceFetch, url)).rejects.toThrow("is not a marketplace listing");
    expect(requestedUrls).toEqual([]);
  },
);

test.each([
  `https://other.test${PATH}`,
  `//other.test${PATH}`,
  `https://www.morphmarket.com@other.test${PATH}`,
  `https://www.morphmarket.com.other.test${PATH}`,
  "/us/c/reptiles",
])("never follows a redirect to %s", async (location) => {
  const requests: unknown[] = [];
  const marketplaceFetch: MarketplaceFetch = async (url, { redirect }) => {
    requests.push({ url, redirect });
    return new Response(null, { status: 302, headers: { location } });
  };

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL)).rejects.toThrow(
    "is not a marketplace listing",
  );
  expect(requests).toEqual([{ url: LISTING_URL, redirect: "manual" }]);
});

test("stops a redirect loop", async () => {
  const { marketplaceFetch, requestedUrls } = await startMarketplace((_request, response) =>
    response.redirect(PATH),
  );

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL)).rejects.toThrow("redirects more than");
  expect(requestedUrls).toHaveLength(MAX_REDIRECT_COUNT + 1);
});

test("does not retry a bot challenge", async () => {
  const { marketplaceFetch, requestedUrls } = await startMarketplace((_request, response) =>
    response.status(403).send("<title>Just a moment...</title>"),
  );

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL)).rejects.toThrow("status=403");
  expect(requestedUrls).toHaveLength(1);
});

test("refuses a response that is not HTML", async () => {
  const { marketplaceFetch } = await startMarketplace((_request, response) => response.json({}));

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL)).rejects.toThrow("application/json");
});

test("applies the size limit to the decompressed body", async () => {
  const { marketplaceFetch } = await startMarketplace((_request, response) =>
    response
      .type("html")
      .set("content-encoding", "gzip")
      .end(gzipSync(Buffer.alloc(MAX_PAGE_BYTES + 1))),
  );

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL)).rejects.toThrow("exceeds");
});

test("times out on a body that never ends", async () => {
  const { marketplaceFetch } = await startMarketplace((_request, response) =>
    response.type("html").write("<p>"),
  );

  await expect(fetchListingPage(marketplaceFetch, LISTING_URL, 200)).rejects.toThrow(
    "Timed out after 200 ms",
  );
});
