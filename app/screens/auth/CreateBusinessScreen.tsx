import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { LanguageChips } from "@/components/auth/LanguageChips";
import { TimezoneRow } from "@/components/auth/TimezoneRow";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import { useCreateBusiness } from "@/hooks/auth/use-create-business";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { MAX_NAME_LENGTH } from "@/lib/api/limits";
import { DEFAULT_LANGUAGE, isLanguage } from "@/lib/i18n";
import { createRequiredTextSchema } from "@/lib/text-schema";

const businessSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  locationName: createRequiredTextSchema(MAX_NAME_LENGTH),
  timezone: z.string(),
  language: z.string(),
});

export function CreateBusinessScreen() {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const createBusiness = useCreateBusiness();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: "",
      locationName: "",
      timezone: getCalendars()[0].timeZone ?? "UTC",
      language: isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE,
    },
    resolver: zodResolver(businessSchema),
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    createBusiness.mutate(values, { onError: toast.reportError }),
  );

  return (
    <Screen
      scroll
      header={<StackHeader title={t("auth.welcome.create")} />}
      footerHint={{ text: t("auth.createBusiness.next"), icon: "map-pin" }}
      footer={
        <Button
          label={t("auth.createBusiness.action")}
          loading={createBusiness.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("auth.createBusiness.name")}
        placeholder={t("auth.createBusiness.namePlaceholder")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="locationName"
        label={t("auth.createBusiness.locationName")}
        placeholder={t("auth.createBusiness.locationPlaceholder")}
        hint={t("auth.createBusiness.locationHint")}
      />
      <RowGroup>
        <Controller
          control={control}
          name="timezone"
          render={({ field }) => <TimezoneRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      <SectionHeader title={t("auth.createBusiness.language")} />
      <Controller
        control={control}
        name="language"
        render={({ field }) => <LanguageChips value={field.value} onChange={field.onChange} />}
      />
      <Text variant="metadata" tone="secondary">
        {t("auth.createBusiness.languageHint")}
      </Text>
      {discardSheet}
    </Screen>
  );
}
