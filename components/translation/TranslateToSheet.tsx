import { useTranslation } from "react-i18next";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useUpdateLocation } from "@/hooks/geofence/use-update-location";
import { useEngineLanguages } from "@/hooks/translation/use-translation-languages";

const MAX_LANGUAGE_COUNT = 20;

type TranslateToSheetProps = {
  visible: boolean;
  onClose: () => void;
  selectedCodes: string[];
  onChange: (codes: string[]) => void;
};

export function TranslateToSheet({
  visible,
  onClose,
  selectedCodes,
  onChange,
}: TranslateToSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useEngineLanguages(visible);
  const updateLocation = useUpdateLocation();

  function toggleLanguage(code: string, isSelected: boolean) {
    if (!isSelected) return onChange(selectedCodes.filter((other) => other !== code));
    if (selectedCodes.length < MAX_LANGUAGE_COUNT) return onChange([...selectedCodes, code]);
    toast.error(t("translation.location.limit", { max: MAX_LANGUAGE_COUNT }));
  }

  function saveLanguages() {
    updateLocation.mutate(
      { translateTo: selectedCodes },
      {
        onSuccess() {
          toast.success(t("common.saved"));
          onClose();
        },
        onError: toast.reportError,
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t("translation.location.title")}
      subtitle={t("translation.location.sheetSubtitle")}
      footer={
        query.data?.length ? (
          <Button
            label={t("common.save")}
            loading={updateLocation.isPending}
            onPress={saveLanguages}
          />
        ) : undefined
      }
    >
      <QueryBoundary compact query={query} skeleton={<Skeleton count={4} />}>
        {(languages) =>
          languages.length === 0 ? (
            <Banner tone="accent" message={t("translation.location.noOtherLanguages")} />
          ) : (
            <RowGroup>
              {languages.map(({ code, name }) => (
                <ListRow
                  key={code}
                  title={name}
                  checkbox={{
                    value: selectedCodes.includes(code),
                    onChange: (isSelected) => toggleLanguage(code, isSelected),
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
