import { useFonts } from "expo-font";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { fontAssets } from "@/lib/fonts";
import { spacing } from "@/lib/theme";

import { CardsPage } from "./CardsPage";
import { ControlsPage } from "./ControlsPage";
import { FormsPage } from "./FormsPage";
import { ignorePress, Row } from "./layout";
import { RowsPage } from "./RowsPage";
import { SheetsPage } from "./SheetsPage";
import { StatesPage } from "./StatesPage";

const PAGES = [
  { name: "Cards", Page: CardsPage },
  { name: "Rows", Page: RowsPage },
  { name: "Controls", Page: ControlsPage },
  { name: "Forms", Page: FormsPage },
  { name: "States", Page: StatesPage },
  { name: "Sheets", Page: SheetsPage },
] as const;

/** Every UI primitive in every state. Needs `SafeAreaProvider` and `AdaptersContext` above it. */
export function ComponentGallery() {
  const { t, i18n } = useTranslation();
  const [areFontsLoaded] = useFonts(fontAssets);
  const [page, setPage] = useState<(typeof PAGES)[number]>(PAGES[0]);
  if (!areFontsLoaded) return null;

  const header = (
    <TabHeader
      title="Components"
      locationName="Old Town café"
      onLocationPress={ignorePress}
      right={
        <>
          <IconButton
            icon="globe"
            label="Switch language"
            onPress={() => void i18n.changeLanguage(i18n.language === "en" ? "lt" : "en")}
          />
          <IconButton icon="bell" label="Activity, 2 unread" badgeCount={2} onPress={ignorePress} />
        </>
      }
    />
  );

  return (
    <KeyboardProvider>
      <ToastProvider>
        <Screen
          scroll
          header={header}
          footer={<Button label={t("common.save")} icon="check" blocked onPress={ignorePress} />}
          footerHint={{ icon: "info", text: "Still needed: 1 required step and a photo" }}
        >
          <View role="radiogroup" aria-label="Page" style={styles.pages}>
            <Row>
              {PAGES.map((option) => (
                <Chip
                  key={option.name}
                  role="radio"
                  label={option.name}
                  selected={option === page}
                  onPress={() => setPage(option)}
                />
              ))}
            </Row>
          </View>
          <page.Page />
        </Screen>
      </ToastProvider>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  pages: { paddingBottom: spacing.xs },
});
