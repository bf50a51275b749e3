import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useUpdateBusiness } from "@/hooks/plans/use-plan";
import type { Schemas } from "@/lib/api/types";
import type { Module } from "@/lib/plans";

const MODULES: { module: Module; icon: IconName }[] = [
  { module: "temperatureLog", icon: "thermometer" },
  { module: "cleaningSchedule", icon: "droplet" },
  { module: "safetyChecks", icon: "shield" },
];

export function ModuleSwitches({ business }: { business: Schemas["BusinessSummary"] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, mutateAsync, isPending, variables } = useUpdateBusiness(business.id);
  const [replacement, setReplacement] = useState<Module>();
  const enabledModules = (isPending && variables.enabledModules) || business.enabledModules;
  const getName = (module: Module) => t(`plans.modules.${module}.name`);

  function switchModule(module: Module, isOn: boolean) {
    if (isOn && enabledModules.length >= business.moduleLimit) return setReplacement(module);
    const otherModules = enabledModules.filter((enabledModule) => enabledModule !== module);
    mutate(
      { enabledModules: isOn ? [...otherModules, module] : otherModules },
      { onError: toast.reportError },
    );
  }

  return (
    <>
      <RowGroup>
        {MODULES.map(({ module, icon }) => (
          <ListRow
            key={module}
            icon={icon}
            iconTone="brand"
            title={getName(module)}
            subtitle={t(`plans.modules.${module}.description`)}
            toggle={{
              value: enabledModules.includes(module),
              onChange: (isOn) => switchModule(module, isOn),
            }}
          />
        ))}
      </RowGroup>
      <ConfirmSheet
        visible={replacement !== undefined}
        onClose={() => setReplacement(undefined)}
        title={t("plans.swapTitle", { name: replacement && getName(replacement) })}
        message={t("plans.swapMessage")}
        confirmLabel={t("plans.swap")}
        onConfirm={() => replacement && mutateAsync({ enabledModules: [replacement] })}
      />
    </>
  );
}
