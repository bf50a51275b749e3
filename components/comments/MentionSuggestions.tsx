import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import type { MentionSuggestion } from "@/lib/comments/mentions";
import { colors, sizes, spacing } from "@/lib/theme";

type MentionSuggestionsProps = {
  suggestions: MentionSuggestion[];
  onSelect: (suggestion: MentionSuggestion) => void;
};

export function MentionSuggestions({ suggestions, onSelect }: MentionSuggestionsProps) {
  const { t } = useTranslation();

  const describeSuggestion = ({ kind, people: [person], people }: MentionSuggestion) => {
    if (kind !== "person" || !person) return t("comments.people", { count: people.length });
    const hasTags = person.role === "staff" && person.roleTags.length > 0;
    return hasTags ? person.roleTags.join(", ") : t(`common.roles.${person.role}`);
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => {
        const { kind, value, name, people } = suggestion;
        const isOnShift = kind === "person" && people[0]?.onShift;
        return (
          <ListRow
            key={`${kind} ${value}`}
            title={name}
            subtitle={describeSuggestion(suggestion)}
            leading={<Avatar name={name} icon={kind === "person" ? undefined : "users"} />}
            trailing={
              isOnShift ? <Badge tone="success" label={t("comments.onShift")} /> : undefined
            }
            chevron={false}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Part of a fourth row shows that the list scrolls.
  list: { flexGrow: 0, maxHeight: sizes.row * 3.6, backgroundColor: colors.card },
  content: { paddingHorizontal: spacing.xs },
});
