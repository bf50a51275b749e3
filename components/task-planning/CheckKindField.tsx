import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useMembership } from "@/hooks/session/use-membership";
import { listEnabledCheckKinds } from "@/lib/task-planning/task-form";
import type { CheckKind } from "@/lib/task-planning/types";

type CheckKindFieldProps = { value: CheckKind | null; onChange: (kind: CheckKind | null) => void };

/** Offers the kinds whose module is on. A task keeps its kind when the module is turned off. */
export function CheckKindField({ value, onChange }: CheckKindFieldProps) {
  const { t } = useTranslation();
  const { business } = useMembership();
  const [initialValue] = useState(value);
  const kinds = [
    ...new Set([null, ...listEnabledCheckKinds(business.enabledModules), initialValue]),
  ];
  if (kinds.length === 1) return null;

  const getLabel = (kind: CheckKind | null) =>
    kind ? t(`tasks.checkKind.${kind}`) : t("taskPlanning.checkKind.none");

  return (
    <>
      <SectionHeader title={t("taskPlanning.checkKind.section")} />
      <RowGroup>
        <OptionRow
          icon="shield"
          title={t("taskPlanning.checkKind.title")}
          subtitle={t("taskPlanning.checkKind.hint")}
          options={kinds.map((kind) => ({ value: kind, label: getLabel(kind) }))}
          value={value}
          onSelect={onChange}
        />
      </RowGroup>
    </>
  );
}
