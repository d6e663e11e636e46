import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Button, ListRow } from "@/components/core";
import { useTrader } from "@/hooks/account/useProfiles";
import { useUnblockUser } from "@/hooks/chat/useBlocks";
import { getTraderName } from "@/utils/traderName";

export function BlockedUserRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: trader } = useTrader(userId);
  const unblock = useUnblockUser();
  return (
    <ListRow
      leading={<Avatar trader={trader ?? null} />}
      title={trader === undefined ? t("common.loading") : getTraderName(trader, t)}
      trailing={
        <Button
          requiresConnection
          variant="outlined"
          label={t("blocking.unblock")}
          onPress={() => unblock.mutate(userId)}
        />
      }
    />
  );
}
