import { MAX_ITEM_PHOTOS } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, FormTextField, Screen, Text } from "@/components/core";
import { PhotoGridField } from "@/components/media/PhotoGridField";
import { useItemForm } from "@/hooks/inventory/useItemForm";
import type { EditedItem } from "@/services/inventory/itemService";

import { HatchDateField } from "./HatchDateField";
import { SaleFields } from "./SaleFields";
import { SexField } from "./SexField";
import { SpeciesField } from "./SpeciesField";

function FormHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" className="mt-2">
      {title}
    </Text>
  );
}

/** Edits `current`, or creates an item without it. */
export function ItemEditorScreen({ current }: { current?: EditedItem }): ReactElement {
  const { t } = useTranslation();
  const { control, photos, setPhotos, submitForm, isSaving, saveError } = useItemForm(current);
  return (
    <Screen
      title={t(current ? "inventory.editor.title" : "inventory.add")}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button requiresConnection label={t("common.save")} isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <PhotoGridField
        hasCover
        label={t("inventory.fields.photos")}
        hint={t("inventory.editor.photosHint", { max: MAX_ITEM_PHOTOS })}
        value={photos}
        onChange={setPhotos}
        maxCount={MAX_ITEM_PHOTOS}
      />
      <SpeciesField control={control} />
      <FormTextField
        control={control}
        name="morph"
        label={t("inventory.fields.morph")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SexField control={control} />
      <HatchDateField control={control} />
      <FormHeading title={t("inventory.editor.sale")} />
      <SaleFields control={control} storedItem={current?.item} />
      <FormHeading title={t("inventory.editor.optional")} />
      <FormTextField control={control} name="title" label={t("inventory.fields.title")} />
      <FormTextField
        control={control}
        name="animalId"
        label={t("inventory.fields.animalId")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t("inventory.fields.description")}
        hint={t("inventory.editor.descriptionHint")}
      />
      <FormTextField
        multiline
        control={control}
        name="privateNote"
        label={t("inventory.fields.privateNote")}
        hint={t("inventory.editor.privateNoteHint")}
      />
    </Screen>
  );
}
