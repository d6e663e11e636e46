import type { Message } from "@hatchport/domain";

export function PhotoMessage(_props: { message: Message }): null {
  return null;
}
