import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";

type RequirementLabelProps = { required: boolean; highlighted: boolean };

export function RequirementLabel({ required, highlighted }: RequirementLabelProps) {
  const { t } = useTranslation();
  return required ? (
    <Badge tone={highlighted ? "danger" : "warning"} label={t("common.required")} />
  ) : (
    <Text variant="caption" tone="secondary">
      {t("common.optional")}
    </Text>
  );
}
