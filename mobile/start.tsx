import "@expo/metro-runtime";
import "./global.css";
import "@/config/i18n";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { AppRoot } from "@/components/shell/AppRoot";
import type { AppPorts } from "@/types/ports";

/** Runs the app. `createPorts` is called during the first render, so its failure is shown on screen. */
export function start(createPorts: () => AppPorts): void {
  const routes = require.context("./app");

  function App(): ReactElement {
    return (
      <AppRoot createPorts={createPorts}>
        <ExpoRoot context={routes} />
      </AppRoot>
    );
  }

  registerRootComponent(App);
}
