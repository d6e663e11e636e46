import { Baloo2_700Bold } from "@expo-google-fonts/baloo-2/700Bold";
import { Mulish_500Medium } from "@expo-google-fonts/mulish/500Medium";
import { Mulish_700Bold } from "@expo-google-fonts/mulish/700Bold";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PortsContext } from "@/context/PortsContext";
import type { AppPorts } from "@/types/ports";

import { CrashBoundary } from "./CrashBoundary";

void preventAutoHideAsync();

interface AppRootProps {
  createPorts(): AppPorts;
  children: ReactNode;
}

function PortsProvider({ createPorts, children }: AppRootProps): ReactElement {
  const [ports] = useState(createPorts);
  return <PortsContext value={ports}>{children}</PortsContext>;
}

/** Loads the fonts, provides the ports, and centres the app on a wide screen. */
export function AppRoot(props: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ Baloo2_700Bold, Mulish_500Medium, Mulish_700Bold });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <View className="flex-1 items-center bg-peach">
        <View className="w-full max-w-column flex-1 overflow-hidden bg-surface web:shadow-xl">
          <CrashBoundary>
            <PortsProvider {...props} />
          </CrashBoundary>
        </View>
      </View>
    </GestureHandlerRootView>
  );
}
