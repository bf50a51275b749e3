import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useMembershipAt } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import { MAX_REASON_LENGTH } from "@/lib/api/limits";
import { formatDuration } from "@/lib/format";
import { describeError, getErrorText, i18n } from "@/lib/i18n";
import { getWorkedSeconds, TIMER_STEP_MS } from "@/lib/shifts/hours";
import { findTimesError, type ShiftTimeFields, toShiftTimes } from "@/lib/shifts/shift-times";
import type { Shift, ShiftTimes } from "@/lib/shifts/types";
import { createRequiredTextSchema } from "@/lib/text-schema";

import { ShiftMemberField } from "./ShiftMemberField";
import { ShiftTimeRows } from "./ShiftTimeRows";

const formSchema = z.object({
  membershipId: z.string().min(1, { error: () => i18n.t("shifts.editor.memberRequired") }),
  timeFields: z.custom<ShiftTimeFields>(),
  reason: createRequiredTextSchema(MAX_REASON_LENGTH),
});

type ShiftFormProps = {
  /** The shift to correct. Without it the form adds one. */
  shift?: Shift;
  initialTimeFields: ShiftTimeFields;
  onSave: (values: ShiftTimes & { membershipId: string; reason: string }) => Promise<unknown>;
};

export function ShiftForm({ shift, initialTimeFields, onSave }: ShiftFormProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const editor = useMembershipAt(shift?.locationId);
  const now = useNow(TIMER_STEP_MS);
  const { control, formState, handleSubmit, setValue, setError, clearErrors } = useForm({
    defaultValues: {
      membershipId: shift?.membershipId ?? "",
      timeFields: initialTimeFields,
      reason: "",
    },
    resolver: zodResolver(formSchema),
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const [membershipId, timeFields] = useWatch({ control, name: ["membershipId", "timeFields"] });
  const times = toShiftTimes(timeFields, editor.location.timezone, shift);
  const timesErrorCode = findTimesError(times, now);
  const isOwnShift = membershipId === editor.id;
  const duration = formatDuration(getWorkedSeconds(times, now), i18n.language);

  const submitForm = handleSubmit(async ({ reason }) => {
    try {
      await onSave({ ...times, membershipId, reason });
      toast.success(t("shifts.editor.saved"));
      allowLeave();
      navigation.goBack();
    } catch (error) {
      setError("root", { message: describeError(error) });
    }
  });

  return (
    <Screen
      scroll
      header={
        <DetailHeader
          title={t(shift ? "shifts.detail.correct" : "shifts.editor.addTitle")}
          subtitle={shift?.memberName ?? editor.location.name}
        />
      }
      footerHint={
        timesErrorCode
          ? { text: getErrorText(timesErrorCode), icon: "alert-circle", tone: "danger" }
          : { text: t("shifts.editor.duration", { duration }), icon: "clock" }
      }
      footer={
        <>
          {formState.errors.root?.message ? (
            <Banner tone="danger" message={formState.errors.root.message} />
          ) : null}
          <Button
            label={t("shifts.editor.save")}
            disabled={timesErrorCode !== null}
            loading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {shift?.memberNote ? (
        <Banner
          tone="accent"
          icon="message-square"
          title={t("shifts.note.heading")}
          message={shift.memberNote}
        />
      ) : null}
      {!shift && (
        <ShiftMemberField
          value={membershipId}
          error={formState.errors.membershipId?.message}
          onChange={(id) =>
            setValue("membershipId", id, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <ShiftTimeRows
        value={timeFields}
        now={now}
        timeZone={editor.location.timezone}
        onChange={(fields) => {
          clearErrors("root");
          setValue("timeFields", fields, { shouldDirty: true });
        }}
      />
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t("common.reason")}
        placeholder={t("shifts.editor.reasonPlaceholder")}
        hint={isOwnShift ? undefined : t("shifts.editor.reasonHint")}
      />
      {isOwnShift && editor.role !== "owner" && (
        <Banner message={t("shifts.editor.ownShiftHint")} />
      )}
      {discardSheet}
    </Screen>
  );
}
