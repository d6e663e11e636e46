import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardAvoider } from "@/components/core";
import { PALETTES } from "@/constants/tokens";

const [CLEAR, TRANSLUCENT, DARK] = ["00", "B3", "E6"].map((alpha) => PALETTES.dark.stage + alpha);

interface RoomFrameProps {
  stage: ReactNode;
  /** A lone host fills the screen behind the controls. Several tiles sit between them, so that none is covered. */
  isStageFullScreen: boolean;
  header: ReactNode;
  /** Drawn over the stage, between the header and the footer. */
  overlay: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
}

export function RoomFrame({
  stage,
  isStageFullScreen,
  header,
  overlay,
  footer,
}: RoomFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const tiledStageStyle = { top: headerHeight, height: overlayHeight, left: 4, right: 4 };
  return (
    <View className="flex-1 bg-stage">
      {isFocused && <StatusBar style="light" />}
      <View className="absolute" style={isStageFullScreen ? StyleSheet.absoluteFill : tiledStageStyle}>
        {stage}
      </View>
      <KeyboardAvoider bottomInset={insets.bottom} className="flex-1">
        <View
          style={{ paddingTop: insets.top }}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <LinearGradient
            colors={[DARK, TRANSLUCENT, CLEAR]}
            locations={[0, 0.7, 1]}
            style={StyleSheet.absoluteFill}
          />
          {header}
        </View>
        <View className="flex-1" onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}>
          {overlay}
        </View>
        <View className="gap-2 px-3 pt-2" style={{ paddingBottom: insets.bottom + 8 }}>
          <LinearGradient colors={[CLEAR, TRANSLUCENT, DARK]} style={StyleSheet.absoluteFill} />
          {footer}
        </View>
      </KeyboardAvoider>
    </View>
  );
}
