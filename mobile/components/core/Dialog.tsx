import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, ScrollView, View } from "react-native";

import type { DialogRequest } from "@/hooks/useOverlays";

import { Button } from "./Button";
import { DialogLayer } from "./DialogLayer";
import { IconDisc } from "./Icon";
import { Notice } from "./Notice";
import { Text } from "./Text";
import { Title } from "./Title";

interface DialogProps extends DialogRequest {
  answer(isConfirmed: boolean): void;
}

/** Rendered by `OverlayHost`. Open one with `requestConfirmation`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  icon,
  answer,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const [scale] = useState(() => new Animated.Value(0.9));
  useEffect(() => {
    Animated.spring(scale, { toValue: 1, speed: 30, useNativeDriver: Platform.OS !== "web" }).start();
  }, [scale]);

  return (
    <DialogLayer title={title} onRequestClose={() => answer(false)}>
      <View className="absolute inset-0 bg-black/50" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center p-gutter"
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <View testID="dialog" className="w-full max-w-sm gap-3 self-center rounded-dialog bg-surface p-6">
            <View className="items-center">
              <IconDisc
                icon={icon ?? (isDestructive ? TriangleAlert : CircleQuestionMark)}
                tone={isDestructive ? "danger" : "accent"}
                size={64}
              />
            </View>
            <Title maxLargeLength={44} className="text-center">
              {title}
            </Title>
            {isDestructive ? (
              <Notice tone="danger" message={message} icon={null} />
            ) : (
              <Text variant="detail" color="secondary" className="text-center">
                {message}
              </Text>
            )}
            <Button label={confirmLabel} onPress={() => answer(true)} className="mt-2" />
            {cancelLabel !== null && (
              <Button
                variant="outlined"
                label={cancelLabel ?? t("common.cancel")}
                onPress={() => answer(false)}
              />
            )}
          </View>
        </Animated.View>
      </ScrollView>
    </DialogLayer>
  );
}
