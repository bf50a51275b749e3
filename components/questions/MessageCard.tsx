import { StyleSheet, View } from "react-native";

import { TranslateAction } from "@/components/translation/TranslateAction";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { RecordTranslation } from "@/hooks/translation/use-record-translation";
import { spacing } from "@/lib/theme";

type MessageCardProps = {
  heading?: string;
  authorName: string;
  time: string;
  text: string;
  translation: RecordTranslation;
};

/** A question or a reply, with its author. */
export function MessageCard({ heading, authorName, time, text, translation }: MessageCardProps) {
  return (
    <Card contentStyle={styles.content}>
      {heading ? (
        <Text variant="overline" tone="accent">
          {heading}
        </Text>
      ) : null}
      <View style={styles.author}>
        <Avatar name={authorName} />
        <View style={styles.authorTexts}>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" tone="secondary">
            {time}
          </Text>
        </View>
      </View>
      <Text selectable>{translation.result?.text ?? text}</Text>
      <TranslateAction translation={translation} style={styles.translateAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  authorTexts: { flex: 1 },
  translateAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
