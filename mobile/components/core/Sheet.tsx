import { clsx } from "clsx";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "@/hooks/useDiscardGuard";

import { IconButton } from "./IconButton";
import { KeyboardAvoider } from "./KeyboardAvoider";
import { OverlayHost } from "./OverlayHost";
import { Title } from "./Title";
import { TransparentModal } from "./TransparentModal";

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** iOS only: called once the sheet has left the screen. */
  onDismiss?(): void;
  /** `form` scrolls padded content and fits its height. `list` is full height, for a child that scrolls. */
  layout?: "form" | "list";
  /** Asks before the user closes the sheet. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen that stays above the keyboard. */
export function Sheet({
  title,
  isOpen,
  onClose,
  onDismiss,
  layout = "form",
  hasUnsavedInput,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard(t))) onClose();
  }

  return (
    <TransparentModal aria-label={title} visible={isOpen} onRequestClose={requestClose} onDismiss={onDismiss}>
      <KeyboardAvoider bottomInset={insets.bottom} className="flex-1 bg-black/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className={clsx("web:outline-none", layout === "form" && "grow")}
          style={{ height: insets.top + 24 }}
        />
        <View
          className={clsx(
            "w-full max-w-column self-center rounded-t-sheet bg-surface",
            layout === "form" ? "shrink" : "flex-1",
          )}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center pb-1 pl-gutter pr-2 pt-3">
            <Title maxLargeLength={40} className="flex-1">
              {title}
            </Title>
            <IconButton icon={X} label={t("common.close")} color="muted" onPress={requestClose} />
          </View>
          {layout === "form" ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-gutter pb-gutter pt-1"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 border-t border-line px-gutter py-3">{footer}</View>}
        </View>
      </KeyboardAvoider>
      {isOpen && <OverlayHost />}
    </TransparentModal>
  );
}
