import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { NativeModules } from "react-native";

jest.mock("expo-sqlite", () => jest.requireActual("../mocks/expoSqlite"));
jest.mock("expo-video", () => jest.requireActual("../mocks/expoVideo"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-audio", () => ({ requestRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Jest has no layout engine. FlashList's own jestSetup does this too, but also removes the FlashList export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 80 }),
}));

// `require.context` exists only in Metro.
jest.mock("@/config/localeResources", () => ({
  LOCALE_RESOURCES: { en: { translation: jest.requireActual("@/locales/en.json") } },
}));
jest.requireActual("@/config/i18n");

// On Android the date picker requires its native modules when it is imported.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const consoleError = jest.spyOn(console, "error");

beforeEach(() => {
  consoleError.mockClear();
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());
