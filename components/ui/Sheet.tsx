import { memo, type ReactNode, type RefObject, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, type TextInput, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCloseOnBlur } from "@/hooks/use-close-on-blur";
import { useEntranceOffset } from "@/hooks/use-entrance-offset";
import { colors, radius, sizes, spacing } from "@/lib/theme";
import { runAfterWindowFocus } from "@/lib/window-focus";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { ToastOutlet } from "./ToastProvider";

const ENTRANCE_DISTANCE = 160;

export type SheetProps = {
  visible: boolean;
  /** Called for the close button, a tap outside, Android's back button and a change of screen. */
  onClose: () => void;
  /** Called once the sheet is gone. Only then can iOS present a camera, a share dialog or another sheet. */
  onDismissed?: () => void;
  /** Focused once the sheet is shown. On Android, `autoFocus` opens no keyboard in a modal. */
  initialFocusRef?: RefObject<TextInput | null>;
  title?: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** False when a child is a list, which scrolls itself. */
  scroll?: boolean;
  /** False for rows that span the sheet's width. */
  padded?: boolean;
  /** Takes the full height, so that the sheet does not resize while a list is filtered. */
  fullHeight?: boolean;
};

export function Sheet(props: SheetProps) {
  useCloseOnBlur(props.visible, props.onClose);
  return (
    <Modal
      visible={props.visible}
      aria-label={props.title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
      onShow={() => runAfterWindowFocus(() => props.initialFocusRef?.current?.focus())}
    >
      <SheetPanel {...props} />
      <DismissalListener onDismissed={props.onDismissed} />
    </Modal>
  );
}

/**
 * `Modal` calls `onDismiss` on iOS only, but on every platform it unmounts its children when the
 * native dismissal has finished.
 */
function DismissalListener({ onDismissed }: Pick<SheetProps, "onDismissed">) {
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => notifyDismissed(), []);
  return null;
}

const SheetPanel = memo(
  function SheetPanel({
    onClose,
    title,
    subtitle,
    children,
    footer,
    scroll = true,
    padded = true,
    fullHeight,
  }: SheetProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const offset = useEntranceOffset(ENTRANCE_DISTANCE);
    const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    const contentStyle = padded ? styles.padded : styles.unpadded;

    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            fullHeight && styles.fill,
            { paddingBottom: insets.bottom + spacing.md },
            entranceStyle,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {title ? (
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="metadata" tone="secondary" numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="x" variant="inset" label={t("common.close")} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={contentStyle}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, fullHeight && styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        <ToastOutlet />
      </KeyboardAvoidingView>
    );
  },
  // While fading out, the sheet keeps its last content, even if the owner has cleared its data.
  (_, nextProps) => !nextProps.visible,
);

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  body: { flexShrink: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  // With a row's own padding, this adds up to the gutter.
  unpadded: { paddingHorizontal: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
