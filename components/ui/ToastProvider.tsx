import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createRequiredContext } from "@/lib/create-required-context";
import { playHaptic } from "@/lib/haptics";
import { describeError } from "@/lib/i18n";
import { spacing } from "@/lib/theme";

import { Toast, type ToastProps } from "./Toast";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Without a footer or a tab bar, a toast still clears a composer. */
const DEFAULT_CLEARANCE = 68;

type ShowToast = (message: string, options?: Pick<ToastProps, "action">) => void;
type ToastApi = Record<ToastProps["kind"], ShowToast> & {
  /** Shows the translated cause of anything thrown. It fits a mutation's `onError`. */
  reportError: (error: unknown) => void;
};
type OutletState = {
  toast: ToastProps | null;
  /** The outlet in the topmost modal, which shows the toast in place of the root. */
  activeOutletId: string | undefined;
  setOutletIds: (update: (outletIds: string[]) => string[]) => void;
};

const [ToastApiContext, useToast] = createRequiredContext<ToastApi>("ToastApiContext");
const OutletContext = createContext<OutletState | null>(null);
const ClearanceContext = createContext<((clearance: number) => void) | null>(null);

export { useToast };

/** While the calling screen has the focus, keeps toasts `clearance` points above the bottom edge. */
export function useToastClearance(clearance: number): void {
  const navigation = useContext(NavigationContext);
  const setClearance = useContext(ClearanceContext);

  useEffect(() => {
    const reportClearance = () => setClearance?.(clearance);
    if (navigation?.isFocused() ?? true) reportClearance();
    return navigation?.addListener("focus", reportClearance);
  }, [clearance, navigation, setClearance]);
}

/** Shows one toast at a time; a new one replaces it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const [clearance, setClearance] = useState(0);
  const activeOutletId = outletIds.at(-1);
  const bottom = (clearance || insets.bottom + DEFAULT_CLEARANCE) + spacing.sm;

  const api = useMemo(() => {
    const createShow =
      (kind: ToastProps["kind"]): ShowToast =>
      (message, { action } = {}) => {
        if (kind !== "info") playHaptic(kind);
        AccessibilityInfo.announceForAccessibility(message);
        const onPress = () => {
          setToast(null);
          action?.onPress();
        };
        setToast({ kind, message, action: action && { label: action.label, onPress } });
      };
    const showError = createShow("error");
    return {
      success: createShow("success"),
      error: showError,
      info: createShow("info"),
      reportError: (error: unknown) => showError(describeError(error)),
    };
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.action || toast.kind === "error" ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastApiContext value={api}>
      <OutletContext value={{ toast, activeOutletId, setOutletIds }}>
        <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      </OutletContext>
      {toast && activeOutletId === undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.outlet, { bottom }]}>
          <Toast key={toast.message} {...toast} />
        </KeyboardStickyView>
      )}
    </ToastApiContext>
  );
}

/** Belongs last inside a `Modal`, which would otherwise cover the toast. */
export function ToastOutlet() {
  const insets = useSafeAreaInsets();
  const outletId = useId();
  const { toast, activeOutletId, setOutletIds } = useContext(OutletContext) ?? {};

  useEffect(() => {
    setOutletIds?.((outletIds) => [...outletIds, outletId]);
    return () => setOutletIds?.((outletIds) => outletIds.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  if (!toast || activeOutletId !== outletId) return null;
  return (
    <View style={[styles.outlet, { top: insets.top + spacing.sm }]}>
      <Toast key={toast.message} {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: "box-none",
  },
});
