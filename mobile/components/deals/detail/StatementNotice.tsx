import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import { LinkedText, Notice, type Tone } from "@/components/core";
import { useActorName } from "@/hooks/deals/useActorName";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";

import { DealTranslationToggle } from "../DealTranslationToggle";

interface StatementNoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  authorId: string;
  /** The author's own words, if any. */
  text?: string;
  children?: ReactNode;
}

/** A notice of something that one party did, with the reason they gave. */
export function StatementNotice({ authorId, text = "", children, ...noticeProps }: StatementNoticeProps): ReactElement {
  const authorName = useActorName(authorId);
  const translation = useDealTranslation([text]);
  return (
    <Notice {...noticeProps} message={authorName}>
      {text !== "" && <LinkedText variant="detail">{translation.getText(text)}</LinkedText>}
      <DealTranslationToggle translation={translation} />
      {children}
    </Notice>
  );
}
