import { clsx } from "clsx";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack } from "@/utils/navigation";

import { IconButton } from "./IconButton";
import { KeyboardAvoider } from "./KeyboardAvoider";
import { OfflineBanner } from "./OfflineBanner";
import { Title } from "./Title";

const BACKGROUND_CLASSES = { surface: "bg-surface", canvas: "bg-canvas", warm: "bg-warm" };
/** Lets a browser's keyboard scroll content that holds no control. */
const SCROLL_VIEW_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

interface ScreenProps {
  /** A plain title, or an element that fills the header. */
  title: string | ReactElement;
  headerActions?: ReactNode;
  /** `form` scrolls padded content. `list` is for a child that scrolls by itself. */
  layout?: "form" | "list";
  background?: keyof typeof BACKGROUND_CLASSES;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every pushed screen: header, safe areas, offline banner and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  layout = "form",
  background = "surface",
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="min-h-14 flex-row items-center gap-1 border-b border-line px-2">
        <IconButton icon={ArrowLeft} label={t("common.back")} onPress={navigateBack} />
        {typeof title === "string" ? (
          <Title maxLargeLength={22} numberOfLines={2} className="flex-1 py-1 pr-2">
            {title}
          </Title>
        ) : (
          title
        )}
        {headerActions}
      </View>
      <OfflineBanner />
      <KeyboardAvoider className={clsx("flex-1", BACKGROUND_CLASSES[background])}>
        {layout === "form" ? (
          <ScrollView
            tabIndex={SCROLL_VIEW_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 p-gutter"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 border-t border-line bg-surface px-gutter py-3">{footer}</View>}
      </KeyboardAvoider>
    </View>
  );
}
