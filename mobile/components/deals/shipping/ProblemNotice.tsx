import type { DealProblem } from "@hatchport/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { PhotoViewer } from "@/components/media/PhotoViewer";
import { useDealContext } from "@/hooks/deals/useDealContext";

import { ActionButton } from "../actions/ActionButton";
import { StatementNotice } from "../detail/StatementNotice";

export function ProblemNotice({ problem }: { problem: DealProblem }): ReactElement {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const title = t(`problemKinds.${problem.kind}`);
  const urls = problem.photos.map((photo) => photo.url);
  return (
    <StatementNotice
      tone="danger"
      icon={TriangleAlert}
      title={t("dealEvents.problemReported")}
      subject={title}
      authorId={deal.buyerId}
      text={problem.description}
    >
      {urls.length > 0 && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          {urls.map((url, index) => (
            <Pressable
              key={url}
              role="button"
              aria-label={t("media.grid.photo", { position: index + 1 })}
              onPress={() => setViewedIndex(index)}
              className="active:opacity-70"
            >
              <MediaImage url={url} className="h-[68px] w-[68px] rounded-input" />
            </Pressable>
          ))}
        </View>
      )}
      <ActionButton action="withdrawProblem" className="mt-2" />
      {viewedIndex !== undefined && (
        <PhotoViewer
          urls={urls}
          initialIndex={viewedIndex}
          label={title}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </StatementNotice>
  );
}
