import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { Format } from "@/lib/handbook/formatting";
import { spacing } from "@/lib/theme";

const FORMAT_ICONS: [Format, IconName][] = [
  ["steps", "hash"],
  ["bullets", "list"],
  ["heading", "type"],
  ["bold", "bold"],
  ["warning", "alert-triangle"],
  ["table", "grid"],
];

type FormattingBarProps = { onFormat: (format: Format) => void; onHideKeyboard?: () => void };

export function FormattingBar({ onFormat, onHideKeyboard }: FormattingBarProps) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" aria-label={t("handbook.formats.title")} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.formats}
      >
        {FORMAT_ICONS.map(([format, icon]) => (
          <IconButton
            key={format}
            icon={icon}
            variant="plain"
            label={t(`handbook.formats.${format}`)}
            onPress={() => onFormat(format)}
          />
        ))}
      </ScrollView>
      {onHideKeyboard && (
        <IconButton
          icon="check"
          variant="brand"
          label={t("handbook.editor.hideKeyboard")}
          onPress={onHideKeyboard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xs, marginVertical: -spacing.xs },
  formats: { flexGrow: 1, justifyContent: "space-between" },
});
