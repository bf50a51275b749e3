import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "@/components/query/QueryScreen";
import { TaskForm } from "@/components/task-planning/TaskForm";
import { useMembership } from "@/hooks/session/use-membership";
import { useTemplate } from "@/hooks/task-planning/use-templates";
import { useBusinessDay } from "@/hooks/use-now";
import { getServerNow } from "@/lib/server-time";
import {
  createBlankValues,
  createDuplicateValues,
  getTemplateValues,
  type TaskFormValues,
} from "@/lib/task-planning/task-form";

type TaskEditorParams = {
  templateId?: string;
  /** Starts a new template from the one with `templateId`. */
  isDuplicate?: boolean;
  /** Initial values of a new template. */
  preset?: Partial<Pick<TaskFormValues, "startDate" | "checkKind">>;
  /** Set by the checklist editor when it returns. */
  createdChecklistId?: string;
};

export function TaskEditorScreen({ route: { params } }: StaticScreenProps<TaskEditorParams>) {
  const { templateId } = params;
  return templateId ? (
    <TemplateEditor {...params} templateId={templateId} />
  ) : (
    <BlankEditor {...params} />
  );
}

function BlankEditor({ preset, createdChecklistId }: TaskEditorParams) {
  const { location } = useMembership();
  const [values] = useState(() => ({ ...createBlankValues(getServerNow(), location), ...preset }));
  return <TaskForm defaultValues={values} createdChecklistId={createdChecklistId} />;
}

function TemplateEditor(props: TaskEditorParams & { templateId: string }) {
  const { templateId, isDuplicate, createdChecklistId } = props;
  const { t } = useTranslation();
  const { business } = useMembership();
  const today = useBusinessDay();
  const title = t(isDuplicate ? "taskPlanning.editor.newTitle" : "taskPlanning.editor.editTitle");

  return (
    <QueryScreen title={title} query={useTemplate(templateId)}>
      {(template) => (
        <TaskForm
          template={isDuplicate ? undefined : template}
          defaultValues={
            isDuplicate
              ? createDuplicateValues(template, today, business.enabledModules)
              : getTemplateValues(template)
          }
          createdChecklistId={createdChecklistId}
        />
      )}
    </QueryScreen>
  );
}
