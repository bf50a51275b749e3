import { useEffect } from "react";

import { usePushRegistration } from "@/hooks/notifications/use-push";
import { useAccessCleanup } from "@/hooks/session/use-access-cleanup";
import type { PendingInvite } from "@/hooks/session/use-invite-link";
import { useLocationState } from "@/hooks/session/use-location-state";
import { LocationSelectionContext } from "@/hooks/session/use-membership";
import { ProfileContext, useProfileQuery } from "@/hooks/session/use-profile";
import { useSession } from "@/hooks/session/use-session";
import { useInterfaceTranslation } from "@/hooks/translation/use-interface-translation";
import { setLanguage } from "@/lib/i18n/preference";

import { RootNavigation } from "./navigation/RootNavigation";
import { NameScreen } from "./screens/auth/NameScreen";

export function SignedInApp({ pendingInvite }: { pendingInvite: PendingInvite }) {
  const session = useSession();
  const profile = useProfileQuery().data;
  const { selection, destination, navigationKey } = useLocationState(profile.memberships);
  useAccessCleanup(profile.memberships);
  usePushRegistration();
  useInterfaceTranslation(profile.locale);

  useEffect(() => setLanguage(profile.locale), [profile.locale]);
  useEffect(() => {
    session.saveProfile(profile).catch(console.warn);
  }, [session, profile]);

  return (
    <ProfileContext value={profile}>
      <LocationSelectionContext value={selection}>
        {profile.name === "" ? (
          <NameScreen />
        ) : (
          <RootNavigation
            key={navigationKey}
            destination={destination}
            pendingInvite={pendingInvite}
          />
        )}
      </LocationSelectionContext>
    </ProfileContext>
  );
}
