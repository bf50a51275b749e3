import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useProfile, useUpdateProfile } from "@/hooks/session/use-profile";
import { useInterfaceTranslationQuery } from "@/hooks/translation/use-interface-translation";
import { useTranslationLanguages } from "@/hooks/translation/use-translation-languages";
import { isLanguage } from "@/lib/i18n";
import { colors } from "@/lib/theme";

/** Chooses the app's language among the built-in and the machine-translated ones. */
export function LanguageRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const { locale } = useProfile();
  const updateProfile = useUpdateProfile();
  const { languages, getLanguageName } = useTranslationLanguages();
  const { data, isError, isLoading, refetch } = useInterfaceTranslationQuery(locale);
  const [isChoosing, setIsChoosing] = useState(false);
  const hasFailed = isError && !isLoading && !data;

  function getSubtitle() {
    if (isLoading) return t("translation.translating");
    if (hasFailed) return t("translation.interface.failed");
    return isLanguage(locale) ? undefined : t("translation.machineTranslation");
  }

  return (
    <View>
      <ListRow
        icon="globe"
        iconTone="brand"
        title={t("settings.language")}
        subtitle={getSubtitle()}
        value={getLanguageName(locale)}
        trailing={isLoading && <ActivityIndicator aria-hidden color={colors.brand} />}
        action={
          hasFailed && (
            <IconButton
              icon="refresh-cw"
              label={t("common.retry")}
              onPress={() => void refetch()}
            />
          )
        }
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("settings.language")}
        value={locale}
        options={languages.map(({ code, name }) => ({
          value: code,
          label: name,
          subtitle: isLanguage(code) ? undefined : t("translation.machineTranslation"),
        }))}
        onSelect={(code) => updateProfile.mutate({ locale: code }, { onError: toast.reportError })}
      />
    </View>
  );
}
