import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useContext, useState } from "react";
import {
  RefreshControl,
  type ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { colors, spacing, type TextTone } from "@/lib/theme";

import type { IconName } from "./Icon";
import { IconText } from "./IconText";
import { useToastClearance } from "./ToastProvider";

type FooterHint = { text: string; icon?: IconName; tone?: TextTone; position?: "above" | "below" };

type ScreenProps = {
  children?: ReactNode;
  header?: ReactNode;
  /** Scrolls the children. Leave it off when a child is a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pull to refresh, with `scroll`. The spinner shows until a returned promise settles. */
  onRefresh?: () => unknown;
  /** False removes the gutter and the gap between children. */
  padded?: boolean;
  /** The main action, fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  footerHint?: FooterHint;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  scroll = false,
  scrollRef,
  onRefresh,
  padded = true,
  footer,
  footerHint,
  contentStyle,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance((tabBarHeight ?? 0) + (footer ? footerHeight : 0));

  // A tab bar already covers the bottom safe area.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bodyStyle = [
    padded && styles.padded,
    { paddingBottom: (footer ? 0 : bottomInset) + (padded && scroll ? spacing.xl : 0) },
    contentStyle,
  ];

  return (
    // A scrolling body keeps its height and scrolls to the focused field; any other body shrinks.
    <KeyboardAvoidingView
      // Disabling it would leave its last padding in place, so a change of mode remounts it.
      key={String(scroll)}
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
          bottomOffset={spacing.xxl + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl {...refreshProps} tintColor={colors.brand} colors={[colors.brand]} />
            )
          }
          style={styles.body}
          contentContainerStyle={[styles.scrollContent, bodyStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, bodyStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          enabled={scroll}
          offset={{ opened: tabBarHeight ?? insets.bottom }}
        >
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
            {footerHint && footerHint.position !== "below" && <Hint {...footerHint} />}
            {footer}
            {footerHint?.position === "below" && <Hint {...footerHint} />}
          </View>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function Hint({ text, icon, tone, position }: FooterHint) {
  return (
    <View aria-live="polite" collapsable={false} style={styles.hint}>
      <IconText icon={icon} tone={tone} variant={position === "below" ? "caption" : "metadata"}>
        {text}
      </IconText>
    </View>
  );
}

/** The `contentContainerStyle` of a list inside `<Screen padded={false}>`. */
export const listContentStyle = { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.gutter, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  hint: { flexDirection: "row", justifyContent: "center" },
});
