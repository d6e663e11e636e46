import { trackingFieldsSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ActionSheetProps } from "../forms/actionSheetProps";
import { DealFormSheet } from "../forms/DealFormSheet";
import { TrackingInputs } from "./TrackingInputs";

export function TrackingSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { carrier, tracking } = props.deal.shipment!;
  const form = useForm({
    defaultValues: { carrier, tracking },
    resolver: zodResolver(trackingFieldsSchema),
  });
  return (
    <DealFormSheet
      {...props}
      form={form}
      submitLabel={t("common.save")}
      buildSubmission={(fields) => ({ command: { type: "correctTracking", ...fields } })}
    >
      <FormProvider {...form}>
        <TrackingInputs />
      </FormProvider>
    </DealFormSheet>
  );
}
