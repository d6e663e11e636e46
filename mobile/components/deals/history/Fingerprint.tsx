import { getDealFingerprint, verifyEventChain, type Deal, type DealEvent } from "@hatchport/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, Notice, Text } from "@/components/core";

/** Four groups of four characters, and the space after them. */
const FIRST_LINE_PATTERN = /^(.{19}) /;

export function Fingerprint({ deal, events }: { deal: Deal; events: DealEvent[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { eventCount, lastEventHash } = deal;
  // The deal and its events arrive separately, so they are compared only when their counts agree.
  const isMismatch = useMemo(
    () => events?.length === eventCount && !verifyEventChain({ lastEventHash }, events),
    [events, eventCount, lastEventHash],
  );
  return (
    <DetailPanel>
      <View>
        <Text variant="caption" color="muted">
          {t("dealFields.fingerprint")}
        </Text>
        <Text selectable testID="fingerprint" variant="strong" className="tracking-widest">
          {getDealFingerprint(deal).replace(FIRST_LINE_PATTERN, "$1\n")}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t("deals.history.fingerprintHint")}
      </Text>
      {isMismatch && <Notice tone="danger" icon={TriangleAlert} message={t("deals.history.mismatch")} />}
    </DetailPanel>
  );
}
