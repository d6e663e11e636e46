import { AppError } from "../../common";
import type { StepBuilders } from "./step";

export const SHIPPING_STEPS = {
  proposeShipDate: (_deal, { clientId, date }, { actorId }) => ({
    changes: { shipDate: { id: clientId, date, byUserId: actorId, isConfirmed: false } },
    event: { type: "shipDateProposed", payload: { date } },
  }),

  /** A hold drops the ship date, so a date that is confirmed was agreed after the hold and ends it. */
  confirmShipDate(deal) {
    const shipDate = { ...deal.shipDate!, isConfirmed: true };
    return {
      changes: { shipDate, weatherHold: undefined },
      event: { type: "shipDateConfirmed", payload: { date: shipDate.date } },
    };
  },

  holdForWeather: (_deal, { note }, { actorId }) => ({
    changes: { weatherHold: { byUserId: actorId, note }, shipDate: undefined },
    event: { type: "weatherHoldStarted", payload: { note } },
  }),

  liftWeatherHold: () => ({
    changes: { weatherHold: undefined },
    event: { type: "weatherHoldLifted", payload: {} },
  }),

  addShipment: (deal, { shipment }) => ({
    changes: {
      status: "shipped",
      shipment: { ...shipment, dealId: deal.id },
      shipDate: undefined,
      weatherHold: undefined,
    },
    event: { type: shipment.method === "carrier" ? "shipped" : "handedOver", payload: shipment },
  }),

  correctTracking(deal, { carrier, tracking }) {
    const shipment = deal.shipment!;
    const previous = { carrier: shipment.carrier, tracking: shipment.tracking };
    if (carrier === previous.carrier && tracking === previous.tracking) {
      throw new AppError("nothingChanged", "carrier and tracking equal those of the shipment");
    }
    return {
      changes: { shipment: { ...shipment, carrier, tracking } },
      event: { type: "trackingCorrected", payload: { carrier, tracking, previous } },
    };
  },
} satisfies Partial<StepBuilders>;
