import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useMembership } from "@/hooks/session/use-membership";
import { useSaveMachine } from "@/hooks/team/use-member-mutations";
import { formatLimitTexts, machineFormSchema } from "@/lib/team/machine-form";
import { getTemperatureLimits, type MachineKind, type Member } from "@/lib/team/members";
import { TEMPERATURE_PRESETS } from "@/lib/temperature";

import { FormRoleTagsField } from "./FormRoleTagsField";
import { TemperatureLimitsFields } from "./TemperatureLimitsFields";

export function MachineForm({ kind, member }: { kind: MachineKind; member?: Member }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { location, business, isOwner } = useMembership();
  const saveMachine = useSaveMachine(kind, member?.id);
  const isModuleOn = business.enabledModules.includes("temperatureLog");
  const savedLimits = member && getTemperatureLimits(member);
  const defaultLimits = formatLimitTexts(savedLimits ?? TEMPERATURE_PRESETS.fridge, i18n.language);
  const startsWithLimits = member ? savedLimits !== null : kind === "equipment" && isModuleOn;
  const { control, formState, handleSubmit } = useForm({
    // `member` can be a cached copy that is refreshed while the form is open.
    resetOptions: { keepDirtyValues: true },
    values: {
      displayName: member?.displayName ?? "",
      roleTags: { selected: member?.roleTags ?? [], draft: "" },
      limits: startsWithLimits ? defaultLimits : null,
    },
    resolver: zodResolver(machineFormSchema),
  });
  const { field: limits } = useController({ control, name: "limits" });
  const limitErrors = formState.errors.limits;
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    saveMachine.mutate(values, {
      onSuccess() {
        toast.success(t("common.saved"));
        allowLeave();
        navigation.goBack();
      },
      onError: toast.reportError,
    }),
  );

  return (
    <Screen
      scroll
      header={
        <DetailHeader
          title={member ? t(`team.machine.edit.${kind}`) : t(`team.add.${kind}`)}
          subtitle={location.name}
        />
      }
      footer={
        <Button label={t("common.save")} loading={saveMachine.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("team.machine.name")}
        placeholder={t(`team.machine.${kind}Placeholder`)}
      />
      {kind === "equipment" && (
        <RowGroup>
          <ListRow
            icon="thermometer"
            title={t("team.machine.logTemperature")}
            subtitle={t("team.machine.logTemperatureHint")}
            toggle={{
              value: limits.value !== null,
              onChange: (isOn) => limits.onChange(isOn ? defaultLimits : null),
            }}
          />
        </RowGroup>
      )}
      {limits.value && !isModuleOn && (
        <Banner
          message={t(isOwner ? "team.machine.moduleOffOwner" : "team.machine.moduleOff")}
          onPress={isOwner ? () => navigation.navigate("Modules") : undefined}
        />
      )}
      {limits.value && (
        <TemperatureLimitsFields
          value={limits.value}
          onChange={limits.onChange}
          errors={{ minC: limitErrors?.minC?.message, maxC: limitErrors?.maxC?.message }}
        />
      )}
      <SectionHeader title={t("team.roleTags.title")} />
      <FormRoleTagsField control={control} name="roleTags" hint={t("team.roleTags.machineHint")} />
      {discardSheet}
    </Screen>
  );
}
