import { AppError, getListingNumber } from "@hatchport/domain";
import { Router } from "express";

import { drawAnimal } from "../seed/pictures";
import { DEV_SERVER_URL } from "../stack/settings";
import { renderListingPage } from "./renderListingPage";
import { CHALLENGE_LISTING_NUMBER, SAMPLE_LISTINGS, type SampleListing } from "./sampleListings";

function getSampleListing(listingNumber: string): SampleListing {
  const listing = SAMPLE_LISTINGS.get(listingNumber);
  if (!listing) throw new AppError("notFound", `No sample listing has listingNumber=${listingNumber}`);
  return listing;
}

/** Serves sample listing pages and their pictures, so that neither function nor app contacts the marketplace. */
export function createMarketplaceRouter(): Router {
  return Router()
    .get("/pictures/:listingNumber.jpg", async ({ params: { listingNumber } }, response) => {
      const picture = await drawAnimal(getSampleListing(listingNumber).appearance, Number(listingNumber));
      response.set("cache-control", "max-age=86400").type("jpeg").end(picture);
    })
    .get("/:region/c/*segments", (request, response) => {
      const listingNumber = getListingNumber(request.path) ?? "";
      if (listingNumber === CHALLENGE_LISTING_NUMBER) {
        response.status(403).send("<!doctype html><title>Just a moment...</title>");
        return;
      }
      const imageUrl = `${DEV_SERVER_URL}${request.baseUrl}/pictures/${listingNumber}.jpg`;
      response.send(renderListingPage(getSampleListing(listingNumber), imageUrl));
    });
}
