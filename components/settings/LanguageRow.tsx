import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useProfile, useUpdateProfile } from "@/hooks/session/use-profile";
import { describeError, LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n";

export function LanguageRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const { locale } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

  function selectLanguage(language: string) {
    updateProfile.mutate(
      { locale: language },
      { onError: (error) => toast.error(describeError(error)) },
    );
  }

  return (
    <>
      <ListRow
        icon="globe"
        iconTone="brand"
        title={t("settings.language")}
        value={options.find(({ value }) => value === locale)?.label ?? locale}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet<string>
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t("settings.language")}
        options={options}
        value={locale}
        onSelect={selectLanguage}
      />
    </>
  );
}
