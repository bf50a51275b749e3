import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useToast } from "@/components/ui/ToastProvider";

import { NameSheet } from "./NameSheet";

type NameRowProps = {
  icon: IconName;
  label: string;
  hint?: string;
  name: string;
  onSave: (name: string) => Promise<unknown>;
};

export function NameRow({ icon, label, hint, name, onSave }: NameRowProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        iconTone="brand"
        title={label}
        value={name}
        onPress={() => setSheetVisible(true)}
      />
      <NameSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={label}
        label={label}
        hint={hint}
        initialName={name}
        confirmLabel={t("common.save")}
        onConfirm={onSave}
        onDone={() => toast.success(t("common.saved"))}
      />
    </>
  );
}
