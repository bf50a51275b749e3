import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useUpdateBusiness } from "@/hooks/plans/use-plan";
import type { Schemas } from "@/lib/api/types";

import { DeleteBusinessRow } from "./DeleteBusinessRow";
import { NameRow } from "./NameRow";

export function BusinessSettings({ business }: { business: Schemas["BusinessSummary"] }) {
  const { t } = useTranslation();
  const updateBusiness = useUpdateBusiness(business.id);
  return (
    <>
      <SectionHeader title={t("settings.business")} />
      <RowGroup>
        <NameRow
          icon="briefcase"
          label={t("settings.businessName")}
          name={business.name}
          onSave={(name) => updateBusiness.mutateAsync({ name })}
        />
        <DeleteBusinessRow businessId={business.id} name={business.name} />
      </RowGroup>
    </>
  );
}
