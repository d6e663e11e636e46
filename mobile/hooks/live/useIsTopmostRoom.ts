import { useEffect, useId } from "react";
import { create } from "zustand";

const useOpenRooms = create<{ roomIds: string[] }>(() => ({ roomIds: [] }));

/** A link can open a room above another, but the transport carries only one stream at a time. */
export function useIsTopmostRoom(): boolean {
  const roomId = useId();
  useEffect(() => {
    useOpenRooms.setState(({ roomIds }) => ({ roomIds: [...roomIds, roomId] }));
    return () => useOpenRooms.setState(({ roomIds }) => ({ roomIds: roomIds.filter((id) => id !== roomId) }));
  }, [roomId]);
  return useOpenRooms(({ roomIds }) => roomIds.at(-1) === roomId);
}
