import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import type { Loadable } from "@/types/loadable";

import { EmptyState } from "./EmptyState";
import { LoadableView } from "./LoadableView";
import { Screen } from "./Screen";

interface MissingScreenProps {
  screenTitle: string;
  state: Loadable<unknown>;
  skeleton?: ReactElement;
  offlineTitle?: string;
  /** Shown once `state` has loaded without a document. */
  notFound: { icon: LucideIcon; title: string; hint: string };
}

/** Replaces the screen of a document that is loading, unreachable or does not exist. */
export function MissingScreen({
  screenTitle,
  state,
  skeleton,
  offlineTitle,
  notFound,
}: MissingScreenProps): ReactElement {
  return (
    <Screen title={screenTitle} layout="list">
      <LoadableView state={state} skeleton={skeleton} offlineTitle={offlineTitle}>
        {() => <EmptyState tone="neutral" {...notFound} />}
      </LoadableView>
    </Screen>
  );
}
