import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import type { InvitePreview } from "@/lib/team/invites";
import { spacing } from "@/lib/theme";

export function InvitePreviewCard({ preview }: { preview: InvitePreview }) {
  const { t } = useTranslation();
  return (
    <>
      <Card tone="brand" rings contentStyle={styles.content}>
        <Text tone="inverseSecondary">
          {t("team.join.invitedBy", { name: preview.inviterName })}
        </Text>
        <Text role="heading" variant="display" tone="inverse">
          {preview.businessName}
        </Text>
      </Card>
      <RowGroup>
        <ListRow icon="map-pin" title={t("team.join.location")} value={preview.locationName} />
        <ListRow icon="shield" title={t("team.role")} value={t(`common.roles.${preview.role}`)} />
        {preview.roleTags.length > 0 && (
          <ListRow
            icon="tag"
            title={t("team.roleTags.title")}
            value={preview.roleTags.join(", ")}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs, paddingVertical: spacing.lg } });
