import type { DealEvent, DealText, Offer, PaymentProof } from "@hatchport/domain";

import {
  getEventsSource,
  getOffersSource,
  getProofsSource,
  getTextsSource,
} from "@/services/deals/dealSources";
import type { Loadable } from "@/types/loadable";

import { useLiveSource } from "../useLiveSource";

export function useOffers(dealId: string): Loadable<Offer[]> {
  return useLiveSource(getOffersSource(dealId));
}

export function useProofs(dealId: string): Loadable<PaymentProof[]> {
  return useLiveSource(getProofsSource(dealId));
}

export function useProof(dealId: string, proofId: string): PaymentProof | undefined {
  return useProofs(dealId).data?.find(({ id }) => id === proofId);
}

export function useDealEvents(dealId: string): Loadable<DealEvent[]> {
  return useLiveSource(getEventsSource(dealId));
}

export function useDealTexts(dealId: string): DealText[] | undefined {
  return useLiveSource(getTextsSource(dealId)).data;
}
