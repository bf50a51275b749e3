import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/ToastProvider";
import { commentWrite } from "@/hooks/comments/queued-writes";
import { logTemperatureWrite } from "@/hooks/food-safety/queued-writes";
import { useInviteLink } from "@/hooks/session/use-invite-link";
import { SessionContext, UserScopeContext } from "@/hooks/session/use-session";
import { useSessionLifecycle } from "@/hooks/session/use-session-lifecycle";
import { taskWrite } from "@/hooks/tasks/queued-writes";
import { useAdapters } from "@/lib/adapters/context";
import { fontAssets } from "@/lib/fonts";
import { describeError } from "@/lib/i18n";
import { createQueryClient } from "@/lib/query/query-client";
import { createSession } from "@/lib/session/session";

import { SignInScreen } from "./screens/auth/SignInScreen";
import { SignedInApp } from "./SignedInApp";

const QUEUED_WRITES = [commentWrite, taskWrite, logTemperatureWrite];

/** Keeps the splash screen until the stored session is read, then shows sign-in or the app. */
export function SessionGate() {
  const adapters = useAdapters();
  const toast = useToast();
  const [session] = useState(() =>
    createSession({ adapters, queuedWrites: QUEUED_WRITES, onConflict: toast.info }),
  );
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useStore(session.state);
  const pendingInvite = useInviteLink();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = state.status !== "loading" && (areFontsLoaded || fontError !== null);
  useSessionLifecycle(session);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SessionContext value={session}>
      {state.status === "failed" && (
        <Screen>
          <ErrorState message={describeError(state.error)} onRetry={session.restore} />
        </Screen>
      )}
      {state.status === "signedOut" && (
        <QueryClientProvider client={signedOutQueryClient}>
          <SignInScreen
            hasSessionExpired={state.hasExpired}
            hasInvite={pendingInvite.code !== null}
          />
        </QueryClientProvider>
      )}
      {state.status === "signedIn" && (
        <UserScopeContext value={state.scope}>
          <QueryClientProvider client={state.scope.queryClient}>
            <SignedInApp pendingInvite={pendingInvite} />
          </QueryClientProvider>
        </UserScopeContext>
      )}
    </SessionContext>
  );
}
