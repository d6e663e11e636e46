import {
  createItemFormSchema,
  toCalendarDate,
  toItemFormValues,
  type ItemFormOutput,
  type ItemFormValues,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";

import { saveItem, type EditedItem } from "@/services/inventory/itemService";
import type { PhotoValue } from "@/types/pickedFile";
import { navigateBack } from "@/utils/navigation";

import { useSession } from "../useAppContext";
import { useDiscardGuard } from "../useDiscardGuard";
import { useLanguage } from "../useLanguage";
import { useSessionMutation } from "../useSessionMutation";
import { useUsualCurrency } from "./useInventory";

export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

interface ItemForm {
  control: ItemFormControl;
  photos: PhotoValue[];
  setPhotos(photos: PhotoValue[]): void;
  submitForm(): void;
  isSaving: boolean;
  /** The failure of the save, or the error code of the hatch date, which cannot take focus to show its own. */
  saveError: Error | string | undefined;
}

/** The state of the item editor. Without `current` it creates an item. */
export function useItemForm(current: EditedItem | undefined): ItemForm {
  const locale = useLanguage();
  const currency = useUsualCurrency();
  const session = useSession();
  const [original] = useState(current);
  const [itemId] = useState(() => original?.item.id ?? session.createId());
  const [editedPhotos, setPhotos] = useState<PhotoValue[]>();
  const photos = editedPhotos ?? original?.item.photos ?? [];
  const initialFields = original?.item ?? { currency };

  const { control, handleSubmit, formState } = useForm<ItemFormValues, unknown, ItemFormOutput>({
    defaultValues: toItemFormValues(initialFields, original?.privateNote ?? "", locale),
    resolver(values, context, options) {
      const today = toCalendarDate(Date.now());
      const schema = createItemFormSchema({
        currency: values.currency,
        locale,
        today,
        stored: current?.item,
      });
      return zodResolver(schema)(values, context, options);
    },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty || editedPhotos !== undefined);
  const { mutate, isPending, error } = useSessionMutation(saveItem, { hasInlineError: true });

  function closeEditor(): void {
    releaseGuard();
    navigateBack();
  }

  const submitForm = handleSubmit((values) =>
    mutate({ itemId, values, photos, original }, { onSuccess: closeEditor }),
  );
  return {
    control,
    photos,
    setPhotos,
    submitForm,
    isSaving: isPending,
    saveError: error ?? formState.errors.hatchDate?.message,
  };
}
