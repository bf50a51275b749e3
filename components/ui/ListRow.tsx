import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";

import { colors, type FontWeight, opacity, sizes, spacing, type Tone } from "@/lib/theme";

import { CheckboxIndicator } from "./Checkbox";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { IconTile, type IconTileTone } from "./IconTile";
import { Switch } from "./Switch";
import { Text } from "./Text";

type BooleanControl = { value: boolean; onChange: (value: boolean) => void };

export type ListRowProps = {
  title: string;
  titleWeight?: FontWeight;
  subtitle?: string;
  icon?: IconName;
  iconTone?: IconTileTone;
  leading?: ReactNode;
  value?: string;
  /** Shows `value` as a figure: bold, with tabular numerals, and always at the right edge. */
  emphasizeValue?: boolean;
  count?: number;
  countTone?: Tone;
  /** Makes the row a switch. */
  toggle?: BooleanControl;
  /** Makes the row a checkbox. */
  checkbox?: BooleanControl;
  /** Makes the row a radio button, with a check mark when true. */
  selected?: boolean;
  /** Content that takes no taps, such as a badge. */
  trailing?: ReactNode;
  /** A control at the right edge, outside the row's own press target. */
  action?: ReactNode;
  /** By default a row that leads somewhere has one. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

function getControlProps({
  toggle,
  checkbox,
  selected,
  onPress,
}: ListRowProps): PressableProps | undefined {
  const control = toggle ?? checkbox;
  if (control) {
    return {
      role: toggle ? "switch" : "checkbox",
      "aria-checked": control.value,
      onPress: () => control.onChange(!control.value),
    };
  }
  if (!onPress) return undefined;
  return {
    role: selected === undefined ? "button" : "radio",
    "aria-checked": selected,
    onPress: () => onPress(),
  };
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, toggle, checkbox, destructive, disabled, action } = props;
  const controlProps = getControlProps(props);
  const hasChevron = props.chevron ?? (controlProps?.role === "button" && !destructive);

  const content = (
    <>
      {checkbox && <CheckboxIndicator checked={checkbox.value} />}
      {icon && <IconTile icon={icon} tone={destructive ? "danger" : props.iconTone} />}
      {props.leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant="rowTitle"
            weight={props.titleWeight ?? (checkbox && "medium")}
            tone={destructive ? "danger" : "primary"}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="metadata" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {props.trailing}
        {value && !props.emphasizeValue ? (
          <Text variant="label" weight="regular" tone="secondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {value && props.emphasizeValue ? (
        <Text variant="rowTitle" tabular>
          {value}
        </Text>
      ) : null}
      <CountBadge count={props.count ?? 0} tone={props.countTone ?? "warning"} />
      {toggle && <Switch value={toggle.value} />}
      {props.selected && <Icon name="check" tone="accent" />}
      {hasChevron && <Icon name="chevron-right" size={18} color={colors.control} />}
    </>
  );

  return (
    <View style={styles.container}>
      {controlProps ? (
        <Pressable
          {...controlProps}
          aria-label={props.accessibilityLabel}
          accessibilityHint={props.accessibilityHint}
          disabled={disabled}
          // A disabled checkbox is a read-only record, which must stay legible.
          style={({ pressed }) => [
            styles.row,
            pressed && styles.pressed,
            disabled && !checkbox && styles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  // When both do not fit, the value or badge wraps under the title instead of squeezing it.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  action: { paddingRight: spacing.sm },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
});
