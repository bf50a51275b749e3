import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useResendInvite, useRevokeInvite } from "@/hooks/team/use-invites";
import { useCopyText } from "@/hooks/use-copy-text";
import { formatDateTime } from "@/lib/format";
import { getInviteState, type Invite } from "@/lib/team/invites";
import { describeMember } from "@/lib/team/members";

import { InviteCodeCard } from "./InviteCodeCard";

type InviteDetailsProps = { invite: Invite; now: number; timeZone: string };

export function InviteDetails({ invite, now, timeZone }: InviteDetailsProps) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const copyText = useCopyText();
  const resendInvite = useResendInvite(invite.id);
  const revokeInvite = useRevokeInvite(invite.id);
  const [isRevokeVisible, setRevokeVisible] = useState(false);
  const state = getInviteState(invite, now);
  const date = formatDateTime(invite.expiresAt, timeZone, i18n.language);

  function submitResend() {
    resendInvite.mutate(undefined, {
      onSuccess: () => toast.success(t(invite.email ? "team.invite.sent" : "team.invite.renewed")),
      onError: toast.reportError,
    });
  }

  return (
    <>
      {state !== "valid" && <Banner message={t(`team.invite.${state}Message`)} />}
      <InviteCodeCard
        code={invite.code}
        caption={
          state === "expired" ? t("team.invite.expired") : t("team.invite.validUntil", { date })
        }
        onCopy={state === "expired" ? undefined : () => copyText(invite.code)}
      />
      <RowGroup>
        <ListRow
          icon="user"
          title={t("team.invite.recipient")}
          value={invite.email ?? t("team.invite.anyone")}
        />
        <ListRow icon="shield" title={t("team.role")} value={describeMember(invite)} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={invite.email ? "send" : "refresh-cw"}
          iconTone="accent"
          title={t(invite.email ? "team.invite.resend" : "team.invite.renew")}
          chevron={false}
          disabled={resendInvite.isPending}
          onPress={submitResend}
        />
        <ListRow
          destructive
          icon="x-circle"
          title={t("team.invite.revoke")}
          onPress={() => setRevokeVisible(true)}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={isRevokeVisible}
        onClose={() => setRevokeVisible(false)}
        title={t("team.invite.revokeTitle")}
        message={t("team.invite.revokeMessage")}
        confirmLabel={t("team.invite.revokeConfirm")}
        onConfirm={revokeInvite.revoke}
        onDone={() => {
          toast.success(t("team.invite.revoked"));
          navigation.goBack();
          revokeInvite.removeFromList();
        }}
      />
    </>
  );
}
