import type { StreamRole } from "@hatchport/domain";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../useOverlays";

/** Tells the user when they join or leave the stage, since the host or a timeout can cause either. */
export function useRoleAnnouncement(role: StreamRole): void {
  const { t } = useTranslation();
  const previousRole = useRef(role);
  useEffect(() => {
    if (role === previousRole.current) return;
    previousRole.current = role;
    showToast({ message: role === "viewer" ? t("live.stage.left") : t("live.stage.joined") });
  }, [role, t]);
}
