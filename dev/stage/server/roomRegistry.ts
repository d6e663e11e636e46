import { Room } from "./room";

/** Keeps one room for each stream while at least one socket uses it. */
export class RoomRegistry {
  private readonly entries = new Map<string, { room: Room; referenceCount: number }>();

  constructor(private readonly host: string) {}

  async runInRoom(streamId: string, operation: (room: Room) => Promise<void>): Promise<void> {
    const entry = this.entries.get(streamId) ?? { room: new Room(this.host, streamId), referenceCount: 0 };
    this.entries.set(streamId, entry);
    entry.referenceCount++;
    try {
      await operation(entry.room);
    } finally {
      if (--entry.referenceCount === 0) {
        entry.room.close();
        this.entries.delete(streamId);
      }
    }
  }
}
