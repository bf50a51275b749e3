import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { InvitePreviewCard } from "@/components/team/InvitePreviewCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/ToastProvider";
import { useProfile } from "@/hooks/session/use-profile";
import { useAcceptInvite, usePreviewInvite } from "@/hooks/team/use-join";
import { hasErrorCode } from "@/lib/api/errors";
import { describeError } from "@/lib/i18n";
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "@/lib/team/invites";

export function JoinScreen({ route }: StaticScreenProps<{ code?: string }>) {
  // A second link can arrive while the screen is open.
  return <JoinForm key={route.params.code} linkCode={route.params.code} />;
}

function JoinForm({ linkCode }: { linkCode: string | undefined }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { email } = useProfile();
  const [text, setText] = useState(linkCode ?? "");
  const [hasInvalidLength, setHasInvalidLength] = useState(false);
  const { mutate: previewInvite, data: preview, ...lookup } = usePreviewInvite();
  const acceptInvite = useAcceptInvite(() =>
    toast.success(t("team.join.joined", { business: preview?.businessName })),
  );
  const code = normalizeInviteCode(text);
  const lookupError = lookup.error ? describeError(lookup.error) : undefined;

  useEffect(() => {
    if (linkCode) previewInvite(linkCode);
  }, [linkCode, previewInvite]);

  function changeText(nextText: string) {
    setText(nextText);
    setHasInvalidLength(false);
    lookup.reset();
    acceptInvite.reset();
  }

  function submitCode() {
    if (code.length === INVITE_CODE_LENGTH) previewInvite(code);
    else setHasInvalidLength(true);
  }

  return (
    <Screen
      scroll
      header={<DetailHeader title={t("team.join.title")} subtitle={email} />}
      footer={
        preview ? (
          <Button
            label={t("team.join.accept")}
            loading={acceptInvite.isPending}
            onPress={() => acceptInvite.mutate(code)}
          />
        ) : (
          <Button label={t("common.continue")} loading={lookup.isPending} onPress={submitCode} />
        )
      }
    >
      {preview ? (
        <>
          <InvitePreviewCard preview={preview} />
          {acceptInvite.error && (
            <Banner
              tone="danger"
              message={
                hasErrorCode(acceptInvite.error, "plan_limit_reached")
                  ? t("team.join.planFull")
                  : describeError(acceptInvite.error)
              }
            />
          )}
          <Button variant="link" label={t("team.join.otherCode")} onPress={() => changeText("")} />
        </>
      ) : (
        <>
          <EmptyState
            compact
            icon="key"
            title={t("team.join.heading")}
            message={t("team.join.message")}
          />
          <TextField
            label={t("team.invite.code")}
            placeholder="ABCD 2345"
            value={text}
            error={hasInvalidLength ? t("team.join.invalidLength") : lookupError}
            onChangeText={changeText}
            onSubmitEditing={submitCode}
            autoFocus={!linkCode}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
          />
        </>
      )}
    </Screen>
  );
}
