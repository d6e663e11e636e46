import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorText } from "@/utils/errorText";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon | null;
  className?: string;
  children?: ReactNode;
}

/** A tinted panel for a warning, a consequence or an explanation. */
export function Notice({
  message,
  title,
  tone = "info",
  icon = Info,
  className,
  children,
}: NoticeProps): ReactElement {
  const { fillClass, color } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={clsx("flex-row gap-2.5 rounded-input p-3", fillClass, className)}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={color}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Shows a failed action inside its form. It renders nothing without an error. */
export function ErrorNotice({
  error,
  className,
}: {
  error: unknown;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="danger" icon={CircleAlert} message={getErrorText(error, t)} className={className} />;
}
