import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import type { Checklist } from "@/lib/checklists/checklist-form";
import { formatNameList } from "@/lib/format";
import { spacing } from "@/lib/theme";

type ChecklistCardProps = { checklist: Checklist; onPress: () => void; onDelete: () => void };

export function ChecklistCard({ checklist, onPress, onDelete }: ChecklistCardProps) {
  const { t, i18n } = useTranslation();
  const { name, items, taskTitles } = checklist;
  const requiredCount = items.filter((item) => item.required).length;

  return (
    <Card
      padding="compact"
      onPress={onPress}
      contentStyle={styles.content}
      action={
        <IconButton
          variant="plain"
          icon="trash-2"
          label={t("checklists.deletion.label", { name })}
          onPress={onDelete}
        />
      }
    >
      <Text variant="rowTitle">{name}</Text>
      <IconText icon="check-square">
        {`${t("checklists.itemCount", { count: items.length })} · ${t("checklists.requiredCount", { requiredCount })}`}
      </IconText>
      <IconText icon="link">
        {formatNameList(taskTitles, i18n.language, 2) || t("checklists.unused")}
      </IconText>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
