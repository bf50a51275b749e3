import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import {
  type Checklist,
  checklistFormSchema,
  getChecklistValues,
  hasLineBreak,
  MAX_ITEM_COUNT,
  moveItem,
  splitItemTexts,
} from "@/lib/checklists/checklist-form";

export type ChecklistFormApi = ReturnType<typeof useChecklistForm>;

/** The checklist editor's form, with the operations on its items. */
export function useChecklistForm(checklist?: Checklist) {
  const { t } = useTranslation();
  const toast = useToast();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues: getChecklistValues(checklist),
    resolver: zodResolver(checklistFormSchema),
  });
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const tooManyItemsText = t("checklists.editor.tooManyItems", { limit: MAX_ITEM_COUNT });

  function setOrder(itemIds: string[]) {
    setValue("itemIds", itemIds, changeOptions);
  }

  function setItemIndex(itemId: string, index: number) {
    setOrder(moveItem(getValues("itemIds"), itemId, index));
  }

  /** Inserts all of `texts`, or none and returns false when they exceed the limit. */
  function insertItems(texts: string[], index: number): boolean {
    const itemIds = getValues("itemIds");
    if (itemIds.length + texts.length > MAX_ITEM_COUNT) return false;
    const newIds = texts.map((text) => {
      const id = randomUUID();
      setValue(`itemsById.${id}`, { text, required: true });
      return id;
    });
    setOrder([...itemIds.slice(0, index), ...newIds, ...itemIds.slice(index)]);
    return true;
  }

  function addDraft() {
    if (insertItems(splitItemTexts(getValues("draft")), getValues("itemIds").length)) {
      setValue("draft", "", changeOptions);
    } else {
      setError("draft", { message: tooManyItemsText });
    }
  }

  /** A line break, typed or pasted, adds the draft. */
  function changeDraft(text: string) {
    setValue("draft", text, { ...changeOptions, shouldValidate: Boolean(formState.errors.draft) });
    if (hasLineBreak(text)) addDraft();
  }

  /** Lines after the first become new items below this one. */
  function changeItemText(itemId: string, text: string) {
    const [firstText = "", ...otherTexts] = hasLineBreak(text) ? splitItemTexts(text) : [text];
    const nextIndex = getValues("itemIds").indexOf(itemId) + 1;
    if (otherTexts.length > 0 && !insertItems(otherTexts, nextIndex)) {
      toast.error(tooManyItemsText);
    } else {
      setValue(`itemsById.${itemId}.text`, firstText, changeOptions);
    }
  }

  function deleteItem(itemId: string) {
    const itemIds = getValues("itemIds");
    setOrder(itemIds.filter((id) => id !== itemId));
    toast.info(t("checklists.editor.itemDeleted"), {
      action: {
        label: t("common.undo"),
        onPress: () => setItemIndex(itemId, itemIds.indexOf(itemId)),
      },
    });
  }

  return {
    control,
    handleSubmit,
    isDirty: formState.isDirty,
    itemIds: useWatch({ control, name: "itemIds" }),
    setOrder,
    setItemIndex,
    addDraft,
    changeDraft,
    changeItemText,
    deleteItem,
  };
}
