import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme";

import { Markdown } from "./Markdown";

type ProcedureCardProps = {
  title: string;
  bodyMarkdown: string;
  /** Shown under the title. */
  details?: ReactNode;
};

/** A procedure as staff read it. */
export function ProcedureCard({ title, bodyMarkdown, details }: ProcedureCardProps) {
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {details}
      </View>
      {bodyMarkdown ? (
        <>
          <Divider />
          <Markdown markdown={bodyMarkdown} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
});
