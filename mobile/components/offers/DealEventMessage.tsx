import type { Message } from "@hatchport/domain";

export function DealEventMessage(_props: { message: Message }): null {
  return null;
}
