import type { Deal } from "@hatchport/domain";
import type { ReactElement } from "react";

import { List, LoadableView } from "@/components/core";
import { useDeals, type DealFilter } from "@/hooks/deals/useDeals";

import { DealRow } from "../DealRow";

function renderDeal({ item }: { item: Deal }): ReactElement {
  return <DealRow deal={item} />;
}

function renderChatDeal({ item }: { item: Deal }): ReactElement {
  return <DealRow hidesCounterpart deal={item} />;
}

interface DealListProps {
  filter: DealFilter;
  emptyState: ReactElement;
}

export function DealList({ filter, emptyState }: DealListProps): ReactElement {
  const deals = useDeals(filter);
  return (
    <LoadableView state={deals}>
      {(rows) => (
        <List
          data={rows}
          renderItem={filter.conversationId ? renderChatDeal : renderDeal}
          onEndReached={deals.loadMore}
          ListEmptyComponent={emptyState}
        />
      )}
    </LoadableView>
  );
}
