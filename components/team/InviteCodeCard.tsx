import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatInviteCode } from "@/lib/team/invites";
import { spacing } from "@/lib/theme";

type InviteCodeCardProps = { code: string; caption: string; onCopy?: () => void };

export function InviteCodeCard({ code, caption, onCopy }: InviteCodeCardProps) {
  const { t } = useTranslation();
  return (
    <Card tone="brand" rings contentStyle={styles.content}>
      <Text variant="overline" tone="inverseSecondary">
        {t("team.invite.code")}
      </Text>
      <Text variant="display" tone="inverse" selectable style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      <Text variant="metadata" tone="inverseSecondary">
        {caption}
      </Text>
      {onCopy && (
        <Button
          label={t("team.invite.copy")}
          icon="copy"
          variant="inverse"
          onPress={onCopy}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  code: { letterSpacing: 2 },
  button: { marginTop: spacing.md },
});
