import { normalizeSearchText } from "../common";
import type { TrackingFields } from "./shipment";

/** The tracking number is appended to `urlPrefix`. */
const CARRIERS = [
  { name: "FedEx", pattern: /\bfed ?ex\b/, urlPrefix: "https://www.fedex.com/fedextrack/?trknbr=" },
  { name: "UPS", pattern: /\bups\b/, urlPrefix: "https://www.ups.com/track?tracknum=" },
  {
    name: "DHL",
    pattern: /\bdhl\b/,
    urlPrefix: "https://www.dhl.com/global-en/home/tracking.html?tracking-id=",
  },
  { name: "USPS", pattern: /\busps\b/, urlPrefix: "https://tools.usps.com/go/TrackConfirmAction?tLabels=" },
  {
    name: "Delta Cargo",
    pattern: /\bdelta\b/,
    urlPrefix: "https://www.deltacargo.com/Cargo/trackShipment?awbNumber=",
  },
];

/** The carriers that have a tracking link. Any other name can be typed. */
export const CARRIER_NAMES: string[] = CARRIERS.map((carrier) => carrier.name);

/** Returns the carrier's own tracking page, or undefined for an unknown carrier. */
export function getTrackingUrl({ carrier, tracking }: TrackingFields): string | undefined {
  const match = CARRIERS.find(({ pattern }) => pattern.test(normalizeSearchText(carrier)));
  const trackingNumber = tracking.normalize("NFKC").replace(/[\s-]/g, "");
  return match && trackingNumber ? match.urlPrefix + encodeURIComponent(trackingNumber) : undefined;
}
