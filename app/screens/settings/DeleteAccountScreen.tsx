import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { SoleOwnershipSection } from "@/components/settings/SoleOwnershipSection";
import { TopicCard } from "@/components/settings/TopicCard";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProfile } from "@/hooks/session/use-profile";
import { useDeleteAccount, useSoleOwnerships } from "@/hooks/settings/use-deletion";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const ownerships = useSoleOwnerships();
  const deleteAccount = useDeleteAccount();
  const [isConfirmVisible, setConfirmVisible] = useState(false);
  const isBlocked = Boolean(ownerships.data?.length);

  return (
    <Screen
      scroll
      header={<DetailHeader title={t("settings.deleteAccount.title")} subtitle={email} />}
      footerHint={
        isBlocked ? { text: t("settings.deleteAccount.blocked"), icon: "lock" } : undefined
      }
      footer={
        <Button
          variant="danger"
          label={t("settings.deleteAccount.action")}
          disabled={isBlocked || !ownerships.data}
          onPress={() => setConfirmVisible(true)}
        />
      }
    >
      <TopicCard
        icon="user-x"
        tone="danger"
        title={t("settings.deleteAccount.removedTitle")}
        text={t("settings.deleteAccount.removedText")}
      />
      <TopicCard
        icon="archive"
        title={t("settings.deleteAccount.keptTitle")}
        text={t("settings.deleteAccount.keptText")}
      />
      <QueryBoundary compact query={ownerships} skeleton={<Skeleton count={1} />}>
        {(items) => items.map((item) => <SoleOwnershipSection key={item.businessId} {...item} />)}
      </QueryBoundary>
      <ConfirmSheet
        destructive
        visible={isConfirmVisible}
        onClose={() => setConfirmVisible(false)}
        title={t("settings.deleteAccount.confirmTitle")}
        message={t("settings.deleteAccount.confirmMessage")}
        confirmLabel={t("settings.deleteAccount.confirm")}
        onConfirm={() => deleteAccount.mutateAsync()}
      />
    </Screen>
  );
}
