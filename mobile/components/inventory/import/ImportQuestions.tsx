import { ITEM_TEXT_LIMITS } from "@hatchport/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Chip, Notice, SwitchRow, TextField } from "@/components/core";
import { CurrencyField } from "@/components/money";
import type { ParsedSheet } from "@/hooks/inventory/useImportPreview";
import { formatCalendarDate } from "@/utils/dateFormat";

/** Asks for what the file does not say. */
export function ImportQuestions({ parsed }: { parsed: ParsedSheet }): ReactElement {
  const { t } = useTranslation();
  const { sheet, options, changeOptions } = parsed;
  const needsSpecies =
    options.defaultSpecies !== undefined || sheet.problems.some(({ code }) => code === "missingSpecies");
  const hasKnownHeader = sheet.columns.some(
    ({ index, field }) => field && options.mapping?.[index] === undefined,
  );
  return (
    <>
      {sheet.dateQuestion && (
        <Notice
          tone={options.dateOrder ? "neutral" : "warning"}
          icon={CalendarDays}
          title={t("inventory.import.dateQuestion", { text: sheet.dateQuestion.text })}
          message={t("inventory.import.dateQuestionHint")}
        >
          <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
            {sheet.dateQuestion.readings.map(({ order, date }) => (
              <Chip
                key={date}
                label={formatCalendarDate(date, options.locale)}
                isSelected={order === options.dateOrder}
                onPress={() => changeOptions({ dateOrder: order })}
              />
            ))}
          </View>
        </Notice>
      )}
      {!hasKnownHeader && (
        <Card>
          <SwitchRow
            title={t("inventory.import.hasHeader")}
            value={options.hasHeader ?? true}
            onChange={(hasHeader) => changeOptions({ hasHeader })}
          />
        </Card>
      )}
      {needsSpecies && (
        <TextField
          label={t("inventory.import.defaultSpecies")}
          value={options.defaultSpecies ?? ""}
          onChangeText={(defaultSpecies) => changeOptions({ defaultSpecies })}
          maxLength={ITEM_TEXT_LIMITS.species}
          autoCapitalize="words"
        />
      )}
      <CurrencyField
        label={t("inventory.import.currency")}
        value={options.currency}
        onChange={(currency) => changeOptions({ currency })}
      />
    </>
  );
}
