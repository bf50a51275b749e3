import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useChangeTemplateState } from "@/hooks/task-planning/use-templates";
import type { TaskTemplate } from "@/lib/task-planning/types";

const STATE_ACTIONS = {
  pause: { icon: "pause", change: { active: false }, inverse: "resume" },
  resume: { icon: "play", change: { active: true }, inverse: "pause" },
  archive: { icon: "archive", change: { archived: true }, inverse: "restore" },
  restore: { icon: "rotate-ccw", change: { archived: false }, inverse: "archive" },
} as const;

type StateAction = keyof typeof STATE_ACTIONS;
type TemplateMenuProps = { template: TaskTemplate | null; onClose: () => void };

export function TemplateMenu({ template, onClose }: TemplateMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const changeState = useChangeTemplateState();

  async function runStateAction(id: string, action: StateAction) {
    const { change, inverse } = STATE_ACTIONS[action];
    try {
      await changeState.mutateAsync({ id, ...change });
      toast.success(t(`taskPlanning.templates.${action}.result`), {
        action: { label: t("common.undo"), onPress: () => void runStateAction(id, inverse) },
      });
    } catch (error) {
      toast.reportError(error);
    }
  }

  function listActions({ id: templateId, active, archived }: TaskTemplate) {
    const stateActions: StateAction[] = archived
      ? ["restore"]
      : [active ? "pause" : "resume", "archive"];
    return [
      {
        icon: "edit-2" as const,
        label: t("common.edit"),
        onPress: () => navigation.navigate("TaskEditor", { templateId }),
      },
      {
        icon: "copy" as const,
        label: t("taskPlanning.templates.duplicate"),
        onPress: () => navigation.navigate("TaskEditor", { templateId, isDuplicate: true }),
      },
      ...stateActions.map((action) => ({
        icon: STATE_ACTIONS[action].icon,
        label: t(`taskPlanning.templates.${action}.label`),
        subtitle: t(`taskPlanning.templates.${action}.hint`),
        onPress: () => void runStateAction(templateId, action),
      })),
    ];
  }

  return (
    <ActionSheet
      visible={template !== null}
      onClose={onClose}
      title={template?.title}
      actions={template ? listActions(template) : []}
    />
  );
}
