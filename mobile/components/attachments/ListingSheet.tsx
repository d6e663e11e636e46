import type { ListingRef } from "@hatchport/domain";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Pressable } from "react-native";

import { Button, Notice, Sheet } from "@/components/core";
import { MediaImage } from "@/components/media/MediaImage";
import { PhotoViewer } from "@/components/media/PhotoViewer";
import { useCopyText } from "@/hooks/useCopyText";

import { ListingSummary } from "./ListingSummary";

interface ListingSheetProps {
  listing: ListingRef;
  onClose(): void;
}

/** The details of a marketplace listing, or of an item that this user can no longer open. */
export function ListingSheet({ listing, onClose }: ListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { url, imageUrl, title } = listing;
  const previewNotice = t(title ? "attachments.listing.snapshot" : "attachments.listing.noPreview");
  const footer = url && (
    <>
      <Button
        icon={ExternalLink}
        label={t("attachments.listing.open")}
        onPress={() => Linking.openURL(url)}
      />
      <Button
        variant="outlined"
        icon={Copy}
        label={t("attachments.listing.copyLink")}
        onPress={() => copyText(url)}
      />
    </>
  );
  return (
    <Sheet isOpen title={t("chat.preview.listing")} onClose={onClose} footer={footer}>
      {imageUrl ? (
        <>
          <Pressable
            role="button"
            aria-label={t("media.viewPhoto")}
            onPress={() => setIsViewerOpen(true)}
            className="active:opacity-80"
          >
            <MediaImage url={imageUrl} className="aspect-[4/3] rounded-card" />
          </Pressable>
          {isViewerOpen && (
            <PhotoViewer urls={[imageUrl]} label={title} onClose={() => setIsViewerOpen(false)} />
          )}
        </>
      ) : null}
      <ListingSummary listing={listing} />
      <Notice tone="neutral" message={url ? previewNotice : t("attachments.listing.notListedHint")} />
    </Sheet>
  );
}
