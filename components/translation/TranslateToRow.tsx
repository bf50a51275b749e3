import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { useMembership } from "@/hooks/session/use-membership";
import { useTranslationLanguages } from "@/hooks/translation/use-translation-languages";

import { TranslateToSheet } from "./TranslateToSheet";

/** The selected location's translation languages. It saves its own changes. */
export function TranslateToRow() {
  const { t } = useTranslation();
  const { translateTo } = useMembership().location;
  const { isAvailable, getLanguageName } = useTranslationLanguages();
  const [isChoosing, setIsChoosing] = useState(false);
  const [selectedCodes, setSelectedCodes] = useState(translateTo);
  const title = t("translation.location.title");

  if (isAvailable === false) {
    return <ListRow icon="globe" title={title} subtitle={t("translation.location.unavailable")} />;
  }
  return (
    <View>
      <ListRow
        icon="globe"
        title={title}
        subtitle={translateTo.map(getLanguageName).join(", ") || t("translation.location.subtitle")}
        onPress={() => {
          setSelectedCodes(translateTo);
          setIsChoosing(true);
        }}
      />
      <TranslateToSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        selectedCodes={selectedCodes}
        onChange={setSelectedCodes}
      />
    </View>
  );
}
