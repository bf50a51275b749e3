import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useSheetDismissal } from "@/hooks/use-sheet-dismissal";
import type { PendingLanguage } from "@/lib/handbook/procedures";

type VersionOfferSheetProps = {
  /** The sheet is visible while there are any. */
  languages: PendingLanguage[];
  onClose: () => void;
  /** Runs once the sheet is gone, with the chosen language if there is one. */
  onDone: (language?: string) => void;
};

/** After publishing, offers the versions that the team still lacks. */
export function VersionOfferSheet({ languages, onClose, onDone }: VersionOfferSheetProps) {
  const { t } = useTranslation();
  const { closeAndRun, onDismissed } = useSheetDismissal(onClose);
  const declineOffer = () => closeAndRun(() => onDone());
  return (
    <Sheet
      visible={languages.length > 0}
      onClose={declineOffer}
      onDismissed={onDismissed}
      title={t("handbook.published")}
      subtitle={t("handbook.versions.offer")}
      padded={false}
      footer={
        <Button label={t("handbook.versions.later")} variant="secondary" onPress={declineOffer} />
      }
    >
      {languages.map(({ code, name, state }) => (
        <ListRow
          key={code}
          icon={state === "missing" ? "globe" : "refresh-cw"}
          iconTone={state === "missing" ? "accent" : "warning"}
          title={name}
          subtitle={t(`handbook.versions.offers.${state}`)}
          onPress={() => closeAndRun(() => onDone(code))}
        />
      ))}
    </Sheet>
  );
}
