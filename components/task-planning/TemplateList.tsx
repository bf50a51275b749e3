import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { SearchableList } from "@/components/query/SearchableList";
import { useTemplates } from "@/hooks/task-planning/use-templates";
import { useBusinessDay } from "@/hooks/use-now";
import type { TaskTemplate } from "@/lib/task-planning/types";

import { TemplateCard } from "./TemplateCard";
import { TemplateMenu } from "./TemplateMenu";

type TemplateListProps = { archived: boolean; empty: ReactElement; footer?: ReactElement };

export function TemplateList({ archived, ...listProps }: TemplateListProps) {
  const navigation = useNavigation();
  const today = useBusinessDay();
  const query = useTemplates({ archived });
  const [menuTemplate, setMenuTemplate] = useState<TaskTemplate | null>(null);

  return (
    <>
      <SearchableList
        {...listProps}
        query={query}
        getSearchText={({ title, assigneeName, assigneeRoleTag }) =>
          `${title} ${assigneeRoleTag ?? assigneeName}`
        }
        renderItem={(template) => (
          <TemplateCard
            template={template}
            today={today}
            onPress={() => navigation.navigate("TaskEditor", { templateId: template.id })}
            onMenuPress={() => setMenuTemplate(template)}
          />
        )}
      />
      <TemplateMenu template={menuTemplate} onClose={() => setMenuTemplate(null)} />
    </>
  );
}
