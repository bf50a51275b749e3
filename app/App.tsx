import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { AdaptersContext } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";

import { SessionGate } from "./SessionGate";

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <ToastProvider>
              {/* The splash screen would cover the fallback after an error in the first render. */}
              <ErrorBoundary onError={SplashScreen.hide}>
                <SessionGate />
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
