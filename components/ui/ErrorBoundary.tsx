import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { i18n } from "@/lib/i18n";
import { colors } from "@/lib/theme";

import { ErrorState } from "./ErrorState";

type ErrorBoundaryProps = { children: ReactNode; onError?: () => void };

/** Replaces children that throw while rendering with Retry. Its fallback needs no provider. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.fallback}>
        <ErrorState
          title={i18n.t("common.crash.title")}
          message={i18n.t("common.crash.message")}
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, backgroundColor: colors.background },
});
