import {
  getOutstandingPapers,
  SHIPMENT_METHODS,
  shipmentFieldsSchema,
  toCalendarDate,
  type ShipmentFields,
} from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, Notice, SelectField } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";
import { useCountryOptions } from "@/hooks/useCountryOptions";
import { requestConfirmation } from "@/hooks/useOverlays";
import { getPaperName } from "@/utils/dealDetails";

import { InstructionsChangeNotice } from "../detail/InstructionsChangeNotice";
import type { ActionSheetProps } from "../forms/actionSheetProps";
import { ChoiceField } from "../forms/ChoiceField";
import { DealFormSheet } from "../forms/DealFormSheet";
import { FormDateField } from "../forms/FormDateField";
import { TrackingInputs } from "./TrackingInputs";

export function ShipmentSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  const countryOptions = useCountryOptions();
  const translation = useDealTranslation(deal.papers.map((paper) => paper.title));
  const form = useForm<ShipmentFields>({
    defaultValues: {
      method: "carrier",
      carrier: "",
      tracking: "",
      location: "",
      shippedOn: toCalendarDate(new Date()),
      destCountry: deal.parties[deal.buyerId].country,
      notes: "",
    },
    resolver: zodResolver(shipmentFieldsSchema),
  });
  const { control } = form;
  const isByCarrier = useWatch({ control, name: "method" }) === "carrier";
  const country = useController({ control, name: "destCountry" });

  async function confirmOutstandingPapers({ shippedOn }: ShipmentFields): Promise<boolean> {
    const papers = getOutstandingPapers(deal.papers, shippedOn);
    if (papers.length === 0) return true;
    const names = papers.map((paper) => translation.getText(getPaperName(paper, t))).join(", ");
    return requestConfirmation({
      title: t("deals.papers.outstandingTitle"),
      message: t("deals.papers.outstandingMessage", { names }),
      confirmLabel: t("deals.papers.shipAnyway"),
      cancelLabel: t("deals.confirm.notNow"),
      isDestructive: true,
    });
  }

  return (
    <DealFormSheet
      {...props}
      form={form}
      submitLabel={t(isByCarrier ? "deals.shipping.submit" : "deals.shipping.submitHandOver")}
      consequence={t("deals.shipping.consequence")}
      confirmSubmission={confirmOutstandingPapers}
      buildSubmission={(shipment) => ({ command: { type: "addShipment", shipment } })}
    >
      <InstructionsChangeNotice field="deliveryDetails" />
      {deal.weatherHold && <Notice tone="warning" message={t("dealEvents.weatherHoldStarted")} />}
      <ChoiceField
        control={control}
        name="method"
        label={t("dealFields.method")}
        options={SHIPMENT_METHODS.map((method) => ({ value: method, label: t(`shipmentMethods.${method}`) }))}
        onChange={() => form.clearErrors()}
      />
      {isByCarrier ? (
        <FormProvider {...form}>
          <TrackingInputs />
        </FormProvider>
      ) : (
        <FormTextField control={control} name="location" label={t("deals.shipping.location")} />
      )}
      <FormDateField
        control={control}
        name="shippedOn"
        label={t(isByCarrier ? "dealFields.shipDate" : "deals.shipping.handOverDate")}
      />
      <SelectField
        label={t("dealFields.destCountry")}
        options={countryOptions}
        value={country.field.value}
        onChange={country.field.onChange}
        error={country.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t("dealFields.note")}
        placeholder={t("deals.optional")}
        multiline
      />
    </DealFormSheet>
  );
}
