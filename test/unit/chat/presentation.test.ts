import { buildMessage } from "@hatchport/dev/seed/buildMessage";
import { toMessagePreview } from "@hatchport/domain";
import { describe, expect, test } from "vitest";

import { buildChatRows } from "@/utils/chatRows";
import { reuseEqualRows } from "@/utils/reuseEqualRows";
import { splitLinks } from "@/utils/splitLinks";

function createMessage(id, localTime) {
  return buildMessage("a_b", "a", { id, sentAt: new Date(localTime).getTime() });
}

function getRowIds(history, unsent) {
  return buildChatRows(history, unsent, false).map((row) => row.id);
}

describe("buildChatRows", () => {
  const morning = createMessage("morning", "2026-03-01T09:00");
  const evening = createMessage("evening", "2026-03-01T23:59");
  const nextDay = createMessage("nextDay", "2026-03-02T00:00");

  test("puts a date row before each day", () => {
    expect(getRowIds([morning, evening, nextDay], [])).toEqual([
      "2026-03-01",
      "morning",
      "evening",
      "2026-03-02",
      "nextDay",
    ]);
  });

  test("puts an unsent message below a newer history", () => {
    expect(getRowIds([nextDay], [morning])).toEqual(["2026-03-02", "nextDay", "morning"]);
  });

  test("shows a message once while it is in both the history and the outbox", () => {
    expect(getRowIds([morning], [morning])).toEqual(["2026-03-01", "morning"]);
  });
});

describe("splitLinks", () => {
  test.each([
    ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
    ["请看https://example.com/a。谢谢", ["https://example.com/a"]],
    ["www.example.com or ana@example.com", ["https://www.example.com", "mailto:ana@example.com"]],
    ["1.2.3 for 1.250,50", []],
    ["javascript:alert(1) file:///notes", []],
  ])("finds the links in %s", (text, expectedLinks) => {
    const segments = splitLinks(text);
    expect(segments.flatMap((segment) => segment.href ?? [])).toEqual(expectedLinks);
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
});

test("a preview never cuts a price in two", () => {
  const body = `${"a".repeat(156)} 12500 EUR`;

  expect(toMessagePreview(buildMessage("a_b", "a", { body })).body).toBe(`${"a".repeat(156)}…`);
});

test("an unchanged row keeps its identity when its index moves", () => {
  const row = { id: "a", nested: { value: 1 } };

  expect(reuseEqualRows([row], [{ ...row, id: "b" }, structuredClone(row)])[1]).toBe(row);
});

test("an unchanged list keeps its identity", () => {
  const rows = [{ id: "a" }, { id: "b" }];

  expect(reuseEqualRows(rows, structuredClone(rows))).toBe(rows);
});
