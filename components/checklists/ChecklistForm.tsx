import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconText } from "@/components/ui/IconText";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useChecklistForm } from "@/hooks/checklists/use-checklist-form";
import { useSaveChecklist } from "@/hooks/checklists/use-checklists";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useMembership } from "@/hooks/session/use-membership";
import { type Checklist, MAX_ITEM_COUNT } from "@/lib/checklists/checklist-form";
import { formatNameList } from "@/lib/format";
import { playHaptic } from "@/lib/haptics";
import { sizes, spacing } from "@/lib/theme";

import { ChecklistItemCard } from "./ChecklistItemCard";
import { NewItemField } from "./NewItemField";

type ChecklistFormProps = {
  /** The checklist to update. Without it, saving creates one. */
  checklist?: Checklist;
  onSaved: (checklistId: string) => void;
};

export function ChecklistForm({ checklist, onSaved }: ChecklistFormProps) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const { location } = useMembership();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const form = useChecklistForm(checklist);
  const saveChecklist = useSaveChecklist(checklist?.id);
  const { discardSheet, allowLeave } = useDiscardGuard(form.isDirty);
  const taskTitles = formatNameList(checklist?.taskTitles ?? [], i18n.language);

  const submitForm = form.handleSubmit((fields) =>
    saveChecklist.mutate(fields, {
      onSuccess({ id }) {
        toast.success(t("checklists.editor.saved"));
        allowLeave();
        onSaved(id);
      },
      onError: toast.reportError,
    }),
  );

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      header={
        <DetailHeader
          title={t(checklist ? "checklists.editor.editTitle" : "checklists.create")}
          subtitle={location.name}
        />
      }
      footer={
        <Button
          label={t("checklists.editor.save")}
          loading={saveChecklist.isPending}
          onPress={submitForm}
        />
      }
    >
      {taskTitles !== "" && (
        <IconText icon="info">{t("checklists.editor.editScope", { taskTitles })}</IconText>
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t("checklists.editor.name")}
        placeholder={t("checklists.editor.namePlaceholder")}
      />
      <SectionHeader
        title={t("checklists.editor.items")}
        detail={t("tasks.fraction", { part: form.itemIds.length, total: MAX_ITEM_COUNT })}
      />
      {form.itemIds.length > 0 && (
        <Sortable.Grid
          customHandle
          data={form.itemIds}
          keyExtractor={String}
          rowGap={spacing.sm}
          overDrag="vertical"
          activeItemScale={1.02}
          // A handle needs no long press, and a fast first move must not cancel the drag.
          dragActivationDelay={0}
          dragActivationFailOffset={sizes.touchTarget}
          scrollableRef={scrollRef}
          onDragStart={() => playHaptic("impact")}
          onDragEnd={({ data }) => form.setOrder(data)}
          renderItem={({ item, index }) => (
            <ChecklistItemCard form={form} itemId={item} index={index} />
          )}
        />
      )}
      {/* Each added item moves this field down, towards the keyboard. */}
      <View onLayout={() => scrollRef.current?.assureFocusedInputVisible()}>
        <NewItemField form={form} />
      </View>
      {discardSheet}
    </Screen>
  );
}
