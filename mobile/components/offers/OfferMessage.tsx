import type { Message } from "@hatchport/domain";

export function OfferMessage(_props: { message: Message }): null {
  return null;
}
