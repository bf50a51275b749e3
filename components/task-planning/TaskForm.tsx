import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DateTimeRow } from "@/components/ui/DateTimeRow";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconText } from "@/components/ui/IconText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useMembership } from "@/hooks/session/use-membership";
import { useSchedulePreview } from "@/hooks/task-planning/use-schedule-preview";
import { useSaveTemplate } from "@/hooks/task-planning/use-templates";
import { useBusinessDay } from "@/hooks/use-now";
import { addDays } from "@/lib/business-day";
import { taskFormSchema, type TaskFormValues } from "@/lib/task-planning/task-form";
import type { Recurrence, TaskTemplate } from "@/lib/task-planning/types";
import { sizes } from "@/lib/theme";

import { AssigneeRow } from "./AssigneeRow";
import { CheckKindField } from "./CheckKindField";
import { ChecklistRow } from "./ChecklistRow";
import { DueTimeRow } from "./DueTimeRow";
import { RecurrenceField } from "./RecurrenceField";

type TaskFormProps = {
  defaultValues: TaskFormValues;
  /** The template to update. Without it, saving creates one. */
  template?: TaskTemplate;
  /** A checklist that was just created from this form, which then selects it. */
  createdChecklistId?: string;
};

export function TaskForm({ defaultValues, template, createdChecklistId }: TaskFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { location } = useMembership();
  const today = useBusinessDay();
  const saveTemplate = useSaveTemplate(template?.id);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(taskFormSchema),
  });
  const { errors, isDirty } = formState;
  const { field: assignment } = useController({ control, name: "assignment" });
  const { field: startDate } = useController({ control, name: "startDate" });
  const { field: dueTime } = useController({ control, name: "dueTime" });
  const { field: checklistId } = useController({ control, name: "checklistId" });
  const { field: photoRequired } = useController({ control, name: "photoRequired" });
  const { field: recurrence } = useController({ control, name: "recurrence" });
  const { field: checkKind } = useController({ control, name: "checkKind" });
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);
  const { nextDaysText, isOverdueOnSave } = useSchedulePreview(
    { startDate: startDate.value, dueTime: dueTime.value, recurrence: recurrence.value },
    template,
  );
  const inactiveState = template?.archived ? "archived" : template?.active === false && "paused";
  // These two controls can be out of view, and cannot take the focus as a text field does.
  const errorText = errors.assignment?.message ?? errors.recurrence?.message;
  const hintText = errorText ?? (inactiveState ? undefined : nextDaysText);

  useEffect(() => {
    if (createdChecklistId) setValue("checklistId", createdChecklistId, { shouldDirty: true });
  }, [createdChecklistId, setValue]);

  function changeRecurrence(value: Recurrence) {
    // A one-off task would otherwise fall on the past day when the repeats began.
    if (value.type === "none" && startDate.value < today) startDate.onChange(today);
    recurrence.onChange(value);
  }

  const submitForm = handleSubmit((fields) =>
    saveTemplate.mutate(fields, {
      onSuccess() {
        toast.success(t("taskPlanning.editor.saved"));
        allowLeave();
        navigation.goBack();
      },
      onError: toast.reportError,
    }),
  );

  return (
    <Screen
      scroll
      header={
        <DetailHeader
          title={t(template ? "taskPlanning.editor.editTitle" : "taskPlanning.editor.newTitle")}
          subtitle={location.name}
        />
      }
      footerHint={hintText ? { text: hintText, tone: errorText ? "danger" : undefined } : undefined}
      footer={
        <Button
          label={t("taskPlanning.editor.save")}
          loading={saveTemplate.isPending}
          onPress={submitForm}
        />
      }
    >
      {inactiveState && (
        <Banner tone="accent" message={t(`taskPlanning.editor.${inactiveState}`)} />
      )}
      {template && <IconText icon="info">{t("taskPlanning.editor.editScope")}</IconText>}
      <FormTextField
        control={control}
        name="title"
        label={t("taskPlanning.editor.title")}
        placeholder={t("taskPlanning.editor.titlePlaceholder")}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("taskPlanning.editor.description")}
        placeholder={t("taskPlanning.editor.descriptionPlaceholder")}
        multiline
        inputStyle={styles.description}
      />
      <RowGroup>
        <AssigneeRow
          value={assignment.value}
          onChange={assignment.onChange}
          error={errors.assignment?.message}
        />
        <DateTimeRow
          mode="date"
          title={t(recurrence.value.type === "none" ? "common.date" : "taskPlanning.editor.starts")}
          value={startDate.value}
          onChange={startDate.onChange}
          minimumDate={defaultValues.startDate < today ? defaultValues.startDate : today}
        />
        <DueTimeRow
          value={dueTime.value}
          onChange={dueTime.onChange}
          hasPassed={isOverdueOnSave && !inactiveState}
          onStartTomorrow={() => startDate.onChange(addDays(today, 1))}
        />
        <ChecklistRow value={checklistId.value} onChange={checklistId.onChange} />
        <ListRow
          icon="camera"
          title={t("taskPlanning.editor.photoRequired")}
          toggle={{ value: photoRequired.value, onChange: photoRequired.onChange }}
        />
      </RowGroup>
      <RecurrenceField
        value={recurrence.value}
        onChange={changeRecurrence}
        startDate={startDate.value}
        error={errors.recurrence?.message}
      />
      <CheckKindField value={checkKind.value} onChange={checkKind.onChange} />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It starts at one line and grows, so that the repeat controls show without scrolling.
  description: { minHeight: sizes.touchTarget },
});
