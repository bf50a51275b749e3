import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { OwnMembership } from "@/lib/api/types";
import { spacing } from "@/lib/theme";

type ProfileCardProps = { membership: OwnMembership; onPress: () => void };

export function ProfileCard({ membership, onPress }: ProfileCardProps) {
  const { t } = useTranslation();
  const { displayName, role, business } = membership;
  return (
    <Card chevron onPress={onPress} contentStyle={styles.content}>
      <Avatar brand size="large" name={displayName} />
      <View style={styles.texts}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="metadata" tone="secondary">
          {`${t(`common.roles.${role}`)} · ${business.name}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
