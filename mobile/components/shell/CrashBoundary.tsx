import { hide as hideSplashScreen } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState, Notice } from "@/components/core";

function CrashScreen({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center p-gutter">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t("shell.crash.title")}
        hint={t("shell.crash.hint")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
      <Notice tone="neutral" title={t("shell.crash.details")} message={error.message} />
    </ScrollView>
  );
}

interface CrashBoundaryState {
  error?: Error;
}

/** Shows a start-up or rendering failure, such as a missing setting, instead of a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  state: CrashBoundaryState = {};

  static getDerivedStateFromError(error: Error): CrashBoundaryState {
    return { error };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} onRetry={() => this.setState({ error: undefined })} />;
  }
}
