import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme";
import { Sheet } from "@/components/ui/Sheet";
import { useSheetDismissal } from "@/hooks/use-sheet-dismissal";
import type { ConflictChoice, DraftText } from "@/lib/handbook/draft";
import type { ProcedureText } from "@/lib/handbook/procedures";

import { ButtonRow } from "./ButtonRow";
import { Markdown } from "./Markdown";

type ConflictSheetProps = {
  /** What someone else saved. The sheet is visible while it is set. */
  stored?: ProcedureText;
  draft: DraftText;
  onChoose: (choice: ConflictChoice) => void;
  onClose: () => void;
};

export function ConflictSheet({ stored, draft, onChoose, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const { closeAndRun, onDismissed } = useSheetDismissal(onClose);
  const getButtonProps = (choice: ConflictChoice) => ({
    label: t(`handbook.conflict.${choice}`),
    onPress: () => closeAndRun(() => onChoose(choice)),
  });
  const texts = [
    { label: stored?.updatedByName ?? "", text: stored },
    { label: t("handbook.conflict.yourText"), text: draft },
  ];

  return (
    <Sheet
      visible={stored !== undefined}
      onClose={onClose}
      onDismissed={onDismissed}
      title={t("handbook.conflict.title")}
      subtitle={t("handbook.conflict.message")}
      footer={
        <>
          <Button {...getButtonProps("combine")} />
          <ButtonRow
            buttons={[
              { ...getButtonProps("theirs"), variant: "secondary" },
              { ...getButtonProps("mine"), variant: "secondary" },
            ]}
          />
        </>
      }
    >
      {texts.map(({ label, text }, index) => (
        <Card key={index} contentStyle={styles.text}>
          <Text variant="overline" tone="secondary">
            {label}
          </Text>
          <Text variant="rowTitle">{text?.title}</Text>
          <Markdown markdown={text?.bodyMarkdown ?? ""} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
