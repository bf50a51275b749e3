import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useDeleteBusiness } from "@/hooks/settings/use-deletion";

import { NameSheet } from "./NameSheet";

export function DeleteBusinessRow({ businessId, name }: { businessId: string; name: string }) {
  const { t } = useTranslation();
  const deleteBusiness = useDeleteBusiness(businessId);
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        destructive
        icon="trash-2"
        title={t("settings.deleteBusiness.action")}
        onPress={() => setSheetVisible(true)}
      />
      <NameSheet
        destructive
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t("settings.deleteBusiness.title", { name })}
        message={t("settings.deleteBusiness.message")}
        label={t("settings.deleteBusiness.nameLabel")}
        confirmLabel={t("settings.deleteBusiness.confirm")}
        onConfirm={deleteBusiness.mutateAsync}
      />
    </>
  );
}
