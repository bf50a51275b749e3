import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { Controller, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { PlanLimitBanner } from "@/components/plans/PlanLimitBanner";
import { FormRoleTagsField } from "@/components/team/FormRoleTagsField";
import { RoleOptions } from "@/components/team/RoleOptions";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { usePlanUsage } from "@/hooks/plans/use-plan";
import { useMembership } from "@/hooks/session/use-membership";
import { useCreateInvite } from "@/hooks/team/use-invites";
import { INVITE_METHODS, inviteFormSchema } from "@/lib/team/invite-form";

export function InviteEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { location, isOwner } = useMembership();
  const usage = usePlanUsage();
  const createInvite = useCreateInvite();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      method: "email",
      email: "",
      role: "staff",
      roleTags: { selected: [], draft: "" },
    },
    resolver: zodResolver(inviteFormSchema),
  });
  const { field: method } = useController({ control, name: "method" });
  const isByEmail = method.value === "email";
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ email, role, roleTags }) =>
    createInvite.mutate(
      { email, role, roleTags },
      {
        onSuccess({ id }) {
          if (email) toast.success(t("team.invite.sent"));
          allowLeave();
          navigation.dispatch(StackActions.replace("InviteDetail", { inviteId: id }));
        },
        onError: toast.reportError,
      },
    ),
  );

  return (
    <Screen
      scroll
      header={<DetailHeader title={t("team.add.person")} subtitle={location.name} />}
      footer={
        <Button
          label={t(isByEmail ? "team.invite.send" : "team.invite.createCode")}
          loading={createInvite.isPending}
          onPress={submitForm}
        />
      }
    >
      <PlanLimitBanner usage={usage.data} />
      <SegmentedControl
        accessibilityLabel={t("team.invite.method")}
        options={INVITE_METHODS.map((value) => ({ value, label: t(`team.invite.by.${value}`) }))}
        value={method.value}
        onChange={method.onChange}
      />
      {isByEmail ? (
        <FormTextField
          control={control}
          name="email"
          label={t("auth.email")}
          placeholder={t("auth.emailPlaceholder")}
          hint={t("team.invite.emailHint")}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <Banner tone="accent" message={t("team.invite.codeHint")} />
      )}
      {isOwner && (
        <>
          <SectionHeader title={t("team.role")} />
          <Controller
            control={control}
            name="role"
            render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
      <SectionHeader title={t("team.roleTags.title")} />
      <FormRoleTagsField control={control} name="roleTags" hint={t("team.roleTags.hint")} />
      {discardSheet}
    </Screen>
  );
}
