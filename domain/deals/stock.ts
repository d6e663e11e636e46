import { AppError } from "../common";
import { getAvailableQuantity, getItemStatus, getItemTitle, type InventoryItem } from "../inventory";
import type { Deal, DealStatus } from "./deal";
import type { DealLine } from "./offer";

/** The fields of an item that the deal rules use. */
export const STOCK_ITEM_FIELDS = [
  "ownerId",
  "isDeleted",
  "listed",
  "quantity",
  "reservedQuantity",
  "status",
  "title",
  "morph",
  "species",
] as const;
export type StockItem = Pick<InventoryItem, "id" | (typeof STOCK_ITEM_FIELDS)[number]>;

/** Inventory items by id. An item that was deleted, or that the actor may not see, is absent. */
export type StockItems = ReadonlyMap<string, StockItem>;

export type StockUpdate = Pick<InventoryItem, "id" | "quantity" | "reservedQuantity" | "status" | "listed">;
export type StockEffect = "reserve" | "sell" | "release" | "releaseUnlisted";

/** Sums by item, because one item can be on several lines. */
function getQuantitiesByItemId(lines: DealLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { itemId, quantity } of lines) {
    if (itemId) quantities.set(itemId, (quantities.get(itemId) ?? 0) + quantity);
  }
  return quantities;
}

export function getLineItemIds(lines: DealLine[]): string[] {
  return [...getQuantitiesByItemId(lines).keys()];
}

export function getUnavailableItemIds(lines: DealLine[], items: StockItems): string[] {
  return [...getQuantitiesByItemId(lines)].flatMap(([itemId, quantity]) => {
    const item = items.get(itemId);
    return item && getAvailableQuantity(item) >= quantity ? [] : [itemId];
  });
}

/** Checks the linked lines of a new offer against the stock, and describes each by its item's title. */
export function resolveOfferLines(deal: Deal, lines: DealLine[], items: StockItems): DealLine[] {
  const unavailableItemIds = getUnavailableItemIds(lines, items);
  return lines.map((line) => {
    if (!line.itemId) return line;
    const item = items.get(line.itemId);
    if (item?.ownerId !== deal.sellerId) {
      const message = `itemId=${line.itemId} is not on offer from sellerId=${deal.sellerId}`;
      throw new AppError("itemUnavailable", message, { title: line.description });
    }
    const title = getItemTitle(item);
    if (unavailableItemIds.includes(item.id)) {
      const available = getAvailableQuantity(item);
      throw new AppError("insufficientStock", `itemId=${item.id} has ${available} available`, {
        title,
        available,
      });
    }
    return {
      ...line,
      description: deal.items.find(({ itemId }) => itemId === item.id)?.description ?? title,
    };
  });
}

export function getStockEffect(previousStatus: DealStatus, status: DealStatus): StockEffect | undefined {
  if (status === previousStatus) return undefined;
  if (status === "agreed") return "reserve";
  if (status === "completed") return "sell";
  if (status !== "cancelled" || previousStatus === "negotiating") return undefined;
  return previousStatus === "shipped" ? "releaseUnlisted" : "release";
}

/** Returns the new stock figures. It throws `offerUnavailable` rather than reserve an animal twice. */
export function getStockUpdates(effect: StockEffect, lines: DealLine[], items: StockItems): StockUpdate[] {
  const unavailableItemIds = effect === "reserve" ? getUnavailableItemIds(lines, items) : [];
  if (unavailableItemIds.length > 0) {
    throw new AppError("offerUnavailable", `Too little stock of itemIds=${unavailableItemIds.join()}`);
  }
  return [...getQuantitiesByItemId(lines)].flatMap(([id, lineQuantity]) => {
    const item = items.get(id);
    // The inventory of a seller who deleted their account is gone.
    if (!item) return [];
    const counts = {
      quantity: item.quantity - (effect === "sell" ? lineQuantity : 0),
      reservedQuantity: item.reservedQuantity + (effect === "reserve" ? lineQuantity : -lineQuantity),
    };
    return {
      id,
      ...counts,
      status: getItemStatus(counts),
      listed: item.listed && effect !== "releaseUnlisted",
    };
  });
}
