import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, type TextInput } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { createReadingSchema, getVerdict, type ReadingInput } from "@/lib/food-safety/reading-form";
import type { TemperatureUnit } from "@/lib/food-safety/readings";
import { MINUS_SIGN } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { formatLimits, parseTemperature } from "@/lib/temperature";
import { sizes, spacing } from "@/lib/theme";

import { TemperatureField } from "./TemperatureField";

const COMMON_ACTIONS = ["moved", "closedDoor", "discarded", "calledRepair", "none"] as const;

const VERDICTS = {
  blank: { tone: "accent", icon: "thermometer" },
  pass: { tone: "success", icon: "check" },
  tooWarm: { tone: "danger", icon: "alert-triangle" },
  tooCold: { tone: "danger", icon: "alert-triangle" },
} as const;

type LogTemperatureSheetProps = Pick<SheetProps, "visible" | "onClose"> & {
  unit: TemperatureUnit;
  /** Resolves to whether the reading was stored. */
  onSave: (input: ReadingInput) => Promise<boolean>;
};

export function LogTemperatureSheet({ unit, onSave, ...sheetProps }: LogTemperatureSheetProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    // A freezer's reading starts with its sign.
    defaultValues: { valueC: unit.maxC < 0 ? MINUS_SIGN : "", note: "" },
    resolver: zodResolver(createReadingSchema(unit)),
  });
  const { field, fieldState } = useController({ control, name: "valueC", rules: { deps: "note" } });
  const verdict = getVerdict(parseTemperature(field.value), unit);
  const isFail = VERDICTS[verdict].tone === "danger";

  const submitForm = handleSubmit(async (input) => {
    if (await onSave(input)) reset();
  });

  function appendAction(action: string) {
    setValue("note", `${getValues("note")} ${action}.`.trim(), { shouldValidate: true });
  }

  return (
    <Sheet
      {...sheetProps}
      initialFocusRef={inputRef}
      title={unit.name}
      subtitle={t("foodSafety.allowed", { limits: formatLimits(unit, i18n.language) })}
      footer={
        <Button
          label={t(isFail ? "foodSafety.log.saveAndNotify" : "foodSafety.log.save")}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <TemperatureField
        large
        ref={inputRef}
        autoFocus={Platform.OS !== "android"}
        label={t("foodSafety.log.temperature")}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Banner {...VERDICTS[verdict]} message={t(`foodSafety.log.verdicts.${verdict}`)} />
      <FormTextField
        control={control}
        name="note"
        label={t(isFail ? "foodSafety.log.action" : "foodSafety.log.note")}
        placeholder={isFail ? t("foodSafety.log.actionPlaceholder") : undefined}
        multiline
        inputStyle={styles.note}
      />
      {isFail && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.actions}
          contentContainerStyle={styles.actionsContent}
        >
          {COMMON_ACTIONS.map((key) => {
            const action = t(`foodSafety.log.actions.${key}`);
            return <Chip key={key} label={action} onPress={() => appendAction(action)} />;
          })}
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Starts at one line, so that the sheet fits above the keyboard.
  note: { minHeight: sizes.button },
  actions: { marginHorizontal: -spacing.gutter },
  actionsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
