import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { TranslationRequest } from "@/lib/questions/types";
import { spacing } from "@/lib/theme";

type TranslationRequestRowsProps = {
  requests: TranslationRequest[];
  onPress: (request: TranslationRequest) => void;
};

export function TranslationRequestRows({ requests, onPress }: TranslationRequestRowsProps) {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t("questions.inbox.translationRequests")} />
      <RowGroup>
        {requests.map((request) => (
          <ListRow
            key={`${request.procedureId} ${request.language}`}
            icon="globe"
            iconTone="accent"
            title={request.title}
            subtitle={t("questions.inbox.askedIn", {
              language: request.languageName,
              count: request.askerCount,
            })}
            onPress={() => onPress(request)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.xs } });
