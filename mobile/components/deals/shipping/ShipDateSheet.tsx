import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { shipDateFormSchema } from "@/hooks/deals/dealFormSchemas";

import type { ActionSheetProps } from "../forms/actionSheetProps";
import { DealFormSheet } from "../forms/DealFormSheet";
import { FormDateField } from "../forms/FormDateField";

export function ShipDateSheet(props: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { date: "" }, resolver: zodResolver(shipDateFormSchema) });
  return (
    <DealFormSheet
      {...props}
      form={form}
      buildSubmission={({ date }) => ({ command: { type: "proposeShipDate", date } })}
    >
      <FormDateField control={form.control} name="date" label={t("dealFields.shipDate")} />
    </DealFormSheet>
  );
}
