import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DayAndLanguageFields } from "@/components/geofence/DayAndLanguageFields";
import { LocationSummary } from "@/components/geofence/LocationSummary";
import { PinFields } from "@/components/geofence/PinFields";
import { RadiusField } from "@/components/geofence/RadiusField";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { TranslateToRow } from "@/components/translation/TranslateToRow";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useUpdateLocation } from "@/hooks/geofence/use-update-location";
import { useMembership } from "@/hooks/session/use-membership";
import { getGeofence } from "@/lib/geofence";
import {
  createLocationFormSchema,
  toLocationFormValues,
  toLocationUpdate,
} from "@/lib/location-form";

export function LocationSettingsScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { location, isOwner } = useMembership();
  const hasPin = getGeofence(location) !== null;
  const updateLocation = useUpdateLocation();
  const { control, formState, handleSubmit } = useForm({
    // Fields that the owner has not touched follow a refreshed profile.
    values: toLocationFormValues(location),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createLocationFormSchema(hasPin)),
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const header = <DetailHeader title={t("geofence.title")} subtitle={location.name} />;

  const submitForm = handleSubmit((values) =>
    updateLocation.mutate(toLocationUpdate(values), {
      onSuccess() {
        toast.success(t("geofence.saved"));
        allowLeave();
        navigation.goBack();
      },
      onError: toast.reportError,
    }),
  );

  if (!isOwner) {
    return (
      <Screen scroll header={header}>
        <LocationSummary location={location} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      header={header}
      footer={
        <Button
          label={t("geofence.save")}
          loading={updateLocation.isPending}
          onPress={submitForm}
        />
      }
    >
      {!hasPin && (
        <Banner
          tone="accent"
          icon="map-pin"
          title={t("geofence.noPinTitle")}
          message={t("geofence.noPinMessage")}
        />
      )}
      <SectionHeader title={t("geofence.zoneHeading")} />
      <PinFields control={control} />
      <Controller
        control={control}
        name="radiusM"
        render={({ field }) => <RadiusField value={field.value} onChange={field.onChange} />}
      />
      <SectionHeader title={t("geofence.detailsHeading")} />
      <FormTextField control={control} name="name" label={t("geofence.name")} />
      <DayAndLanguageFields control={control} />
      <RowGroup>
        <TranslateToRow />
      </RowGroup>
      {discardSheet}
    </Screen>
  );
}
