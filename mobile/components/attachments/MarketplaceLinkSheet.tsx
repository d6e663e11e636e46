import { findListingUrl } from "@hatchport/domain";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, TextField } from "@/components/core";
import { useReadClipboard } from "@/hooks/attachments/useReadClipboard";

interface MarketplaceLinkSheetProps {
  onSubmit(listingUrl: string): void;
  onClose(): void;
}

export function MarketplaceLinkSheet({ onSubmit, onClose }: MarketplaceLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const readClipboard = useReadClipboard();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | Error>();

  function changeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  function submitLink(): void {
    const listingUrl = findListingUrl(text);
    if (listingUrl) onSubmit(listingUrl);
    else setError(text.trim() ? "invalidListingUrl" : "required");
  }

  return (
    <Sheet
      isOpen
      title={t("attachments.link.title")}
      hasUnsavedInput={text !== ""}
      onClose={onClose}
      footer={<Button label={t("attachments.link.submit")} onPress={submitLink} />}
    >
      <TextField
        label={t("attachments.link.label")}
        hint={t("attachments.link.hint")}
        error={error}
        placeholder="morphmarket.com/…"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitLink}
        inputMode="url"
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <Button
            variant="text"
            icon={ClipboardPaste}
            label={t("attachments.link.paste")}
            onPress={() => readClipboard.mutate(undefined, { onSuccess: changeText, onError: setError })}
          />
        }
      />
    </Sheet>
  );
}
