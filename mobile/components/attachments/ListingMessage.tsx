import type { Message } from "@hatchport/domain";

export function ListingMessage(_props: { message: Message }): null {
  return null;
}
