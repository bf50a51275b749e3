import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { LanguageChips } from "@/components/auth/LanguageChips";
import { TimezoneRow } from "@/components/auth/TimezoneRow";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useCreateLocation } from "@/hooks/locations/use-locations";
import { useMembership } from "@/hooks/session/use-membership";
import { MAX_NAME_LENGTH } from "@/lib/api/limits";
import { createRequiredTextSchema } from "@/lib/text-schema";

const locationSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  timezone: z.string(),
  language: z.string(),
});

export function AddLocationScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { business, location } = useMembership();
  const createLocation = useCreateLocation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: "", timezone: location.timezone, language: location.language },
    resolver: zodResolver(locationSchema),
  });
  const { field: timezone } = useController({ control, name: "timezone" });
  const { field: language } = useController({ control, name: "language" });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    createLocation.mutate(values, { onError: toast.reportError }),
  );

  return (
    <Screen
      scroll
      header={<DetailHeader title={t("locations.add.title")} subtitle={business.name} />}
      footerHint={{ text: t("auth.createBusiness.next"), icon: "map-pin" }}
      footer={
        <Button
          label={t("auth.createBusiness.action")}
          loading={createLocation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("locations.add.name")}
        hint={t("locations.add.nameHint")}
      />
      <RowGroup>
        <TimezoneRow value={timezone.value} onChange={timezone.onChange} />
      </RowGroup>
      <SectionHeader title={t("auth.createBusiness.language")} />
      <LanguageChips value={language.value} onChange={language.onChange} />
      {discardSheet}
    </Screen>
  );
}
