import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkedText, Notice, Text, type Tone } from "@/components/core";
import { useActorName } from "@/hooks/deals/useActorName";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";
import { useProfile } from "@/hooks/useAppContext";

import { DealTranslationToggle } from "../DealTranslationToggle";

interface StatementNoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  authorId: string;
  /** What was reported or proposed. */
  subject?: string;
  /** The author's own words, if any. */
  text?: string;
  children?: ReactNode;
}

/** A notice of something that one party did, with the reason they gave. */
export function StatementNotice({
  authorId,
  subject,
  text = "",
  children,
  ...noticeProps
}: StatementNoticeProps): ReactElement {
  const { t } = useTranslation();
  const name = useActorName(authorId);
  const isOwn = authorId === useProfile().id;
  const translation = useDealTranslation([text]);
  return (
    <Notice {...noticeProps} message={isOwn ? t("deals.byYou") : t("deals.byName", { name })}>
      {subject !== undefined && <Text variant="heading">{subject}</Text>}
      {text !== "" && <LinkedText variant="detail">{translation.getText(text)}</LinkedText>}
      <DealTranslationToggle translation={translation} />
      {children}
    </Notice>
  );
}
