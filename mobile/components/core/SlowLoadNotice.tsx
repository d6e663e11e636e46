import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "./Notice";

const SLOW_LOAD_DELAY_MS = 10_000;

/** Appears after a delay, because a Firestore listener reports no error while the server is unreachable. */
export function SlowLoadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return <Notice tone="warning" message={t("common.slowLoad")} className="mx-gutter my-2" />;
}
