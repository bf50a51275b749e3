import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { PushPermissionBanner } from "@/components/notifications/PushPermissionBanner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import { useProfile, useUpdateProfile } from "@/hooks/session/use-profile";
import type { Schemas } from "@/lib/api/types";

type NotificationKind = Schemas["NotificationKind"];

const GROUPS = [
  { name: "tasks", kinds: ["taskAssigned", "taskReopened", "comment", "mention", "reply"] },
  { name: "shifts", kinds: ["shiftAutoClosed", "shiftChanged"] },
  {
    name: "handbook",
    kinds: ["questionEscalated", "questionReplied", "translationRequested", "translationPublished"],
  },
] as const satisfies { name: string; kinds: NotificationKind[] }[];

const MANAGER_KINDS: NotificationKind[] = ["questionEscalated", "translationRequested"];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutedNotificationKinds, memberships } = useProfile();
  const updateProfile = useUpdateProfile();
  const isManager = memberships.some(({ role }) => role !== "staff");

  function switchKind(kind: NotificationKind, isOn: boolean) {
    const otherKinds = mutedNotificationKinds.filter((mutedKind) => mutedKind !== kind);
    updateProfile.mutate(
      { mutedNotificationKinds: isOn ? otherKinds : [...otherKinds, kind] },
      { onError: toast.reportError },
    );
  }

  return (
    <Screen scroll header={<DetailHeader title={t("settings.notifications.title")} />}>
      <PushPermissionBanner />
      <Text tone="secondary">{t("settings.notifications.message")}</Text>
      {GROUPS.map(({ name, kinds }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`settings.notifications.groups.${name}`)} />
          <RowGroup>
            {kinds
              .filter((kind) => isManager || !MANAGER_KINDS.includes(kind))
              .map((kind) => (
                <ListRow
                  key={kind}
                  title={t(`settings.notifications.kinds.${kind}`)}
                  titleWeight="medium"
                  toggle={{
                    value: !mutedNotificationKinds.includes(kind),
                    onChange: (isOn) => switchKind(kind, isOn),
                  }}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {isManager && (
        <>
          <SectionHeader title={t("settings.notifications.groups.foodSafety")} />
          <RowGroup>
            <ListRow
              title={t("settings.notifications.kinds.temperatureFailed")}
              titleWeight="medium"
              value={t("settings.notifications.alwaysOn")}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
