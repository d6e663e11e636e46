import { toTraderSummary, type Stream } from "@hatchport/domain";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import * as presenceService from "@/services/live/presenceService";
import * as listeners from "@/services/sync/listen";

import { ENDED_STREAM, LIVE_STREAM, USER } from "./support/fixtures";
import { renderApp, settleApp, type AppOptions } from "./support/renderApp";

const OWN_STREAM: Stream = {
  ...LIVE_STREAM,
  id: "own-stream",
  hostId: USER.id,
  host: toTraderSummary(USER),
  stageUserIds: [USER.id],
  stageNames: { [USER.id]: USER.displayName },
};
const ONLINE: AppOptions = { isOnline: true, streams: [LIVE_STREAM, OWN_STREAM, ENDED_STREAM] };
const CAPTIONS_ERROR_TEXT = "Captions · Couldn't load this";

const observersByPath = new Map<string, listeners.Observer<unknown>>();
let spies: { mockRestore(): void }[] = [];

function failListener(_query: unknown, observer: { error?(error: Error): void }) {
  observer.error?.(new Error("resource-exhausted"));
  return () => {};
}

beforeEach(() => {
  observersByPath.clear();
  spies = [
    jest.spyOn(listeners, "listenToQuery").mockImplementation(failListener),
    jest.spyOn(listeners, "listenToDocument").mockImplementation((reference, observer) => {
      observersByPath.set(reference.path, observer);
      return failListener(reference, observer);
    }),
  ];
});

afterEach(() => spies.forEach((spy) => spy.mockRestore()));

test("a room reports a failed read of its captions", async () => {
  await renderApp(`/stream/${LIVE_STREAM.id}`, ONLINE);

  expect(screen.queryByText(CAPTIONS_ERROR_TEXT)).not.toBeNull();
});

test("the captions error disappears when the listener recovers", async () => {
  await renderApp(`/stream/${LIVE_STREAM.id}`, ONLINE);

  act(() => observersByPath.get(`streams/${LIVE_STREAM.id}/room/captions`)!.next(null));

  expect(screen.queryByText(CAPTIONS_ERROR_TEXT)).toBeNull();
});

test("a viewer is told of a failed read of their own request", async () => {
  await renderApp(`/stream/${LIVE_STREAM.id}`, ONLINE);

  expect(screen.queryByText("Ask to join · Couldn't load this")).not.toBeNull();
});

test("the host is told of a failed read of the requests", async () => {
  await renderApp(`/stream/${OWN_STREAM.id}`, ONLINE);

  expect(screen.queryByText("Asking to join · Couldn't load this")).not.toBeNull();
});

test("the guests sheet reports a failed read of the requests", async () => {
  spies.push(jest.spyOn(presenceService, "listPresentUsers").mockResolvedValue([]));
  await renderApp(`/stream/${OWN_STREAM.id}`, ONLINE);

  fireEvent.press(screen.getByRole("button", { name: "Guests" }));
  await settleApp();

  expect(screen.queryByText("Asking to join")).not.toBeNull();
  expect(screen.queryByText("Couldn't load this")).not.toBeNull();
});

test("a replay reports a failed read of its chapters", async () => {
  await renderApp(`/replay/${ENDED_STREAM.id}`, ONLINE);

  expect(screen.queryByText("Animals shown · Couldn't load this")).not.toBeNull();
});
