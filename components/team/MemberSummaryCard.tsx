import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { MemberDetail } from "@/lib/team/members";
import { spacing } from "@/lib/theme";

import { MemberAvatar } from "./MemberAvatar";

export function MemberSummaryCard({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  return (
    <Card contentStyle={styles.content}>
      <MemberAvatar member={member} size="extraLarge" />
      <View>
        <Text role="heading" variant="heading" align="center">
          {member.displayName}
        </Text>
        <Text tone="secondary" align="center" selectable>
          {member.email ?? t(`team.kinds.${member.kind}`)}
        </Text>
      </View>
      {member.onShift && <Badge label={t("team.onShift")} tone="success" icon="clock" />}
      {!member.active && <Badge label={t("team.deactivated")} tone="warning" icon="slash" />}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { alignItems: "center", gap: spacing.sm } });
