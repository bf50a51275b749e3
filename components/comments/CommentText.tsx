import { openBrowserAsync } from "expo-web-browser";
import { StyleSheet } from "react-native";

import { Text, type TextProps } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import { listStoredMentions } from "@/lib/comments/mentions";
import { splitIntoSegments } from "@/lib/comments/segments";
import type { DisplayComment } from "@/lib/comments/timeline";
import { colors } from "@/lib/theme";

type CommentTextProps = TextProps & { comment: DisplayComment };

export function CommentText({ comment, ...textProps }: CommentTextProps) {
  const toast = useToast();
  const openLink = (url: string) => openBrowserAsync(url).catch(toast.reportError);

  return (
    <Text tone={comment.delivery ? "secondary" : "primary"} {...textProps}>
      {splitIntoSegments(comment.text, listStoredMentions(comment)).map(({ kind, text }, index) => {
        if (kind === "text") return text;
        return kind === "link" ? (
          <Text
            key={index}
            role="link"
            tone="accent"
            onPress={() => openLink(text)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          <Text key={index} tone="accent" weight="semibold" style={styles.mention}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
  mention: { borderRadius: 4, backgroundColor: colors.tint },
});
