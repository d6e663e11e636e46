import Bell from "lucide-react-native/icons/bell";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast, type ToastRequest } from "@/hooks/useOverlays";

import { IconDisc } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const HEADER_HEIGHT = 60;

const APPEARANCES = {
  error: { icon: CircleAlert, tone: "danger", durationMs: 7000 },
  notification: { icon: Bell, tone: "accent", durationMs: 5000 },
  success: { icon: Check, tone: "success", durationMs: 2500 },
} as const;

/** Rendered by `OverlayHost`, below the header so that it never covers the back button. */
export function Toast({ toast }: { toast: ToastRequest }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const kind = toast.title ? "notification" : "success";
  const { icon, tone, durationMs } = APPEARANCES[toast.isError ? "error" : kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <View
      role="status"
      testID="toast"
      className="absolute w-[92%] max-w-lg flex-row items-center self-center rounded-card border border-line bg-surface shadow-lg"
      style={{ top: insets.top + HEADER_HEIGHT }}
    >
      <Pressable
        onPress={() => {
          hideToast();
          toast.onPress?.();
        }}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-70"
      >
        <IconDisc icon={icon} tone={tone} size={36} />
        <View className="flex-1">
          {toast.title ? (
            <Text variant="strong" numberOfLines={1}>
              {toast.title}
            </Text>
          ) : null}
          <Text variant="detail" color="secondary" numberOfLines={toast.isError ? undefined : 2}>
            {toast.message}
          </Text>
        </View>
      </Pressable>
      <IconButton icon={X} label={t("common.dismiss")} color="muted" onPress={hideToast} />
    </View>
  );
}
