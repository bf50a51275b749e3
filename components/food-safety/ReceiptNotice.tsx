import { useTranslation } from "react-i18next";

import { IconText } from "@/components/ui/IconText";
import { formatDateTime } from "@/lib/format";
import { isDeliveredLate } from "@/lib/offline-queue/late-delivery";

type ReceiptNoticeProps = {
  occurredAt: string | null;
  receivedAt?: string | null;
  timeZone: string;
};

export function ReceiptNotice({ occurredAt, receivedAt, timeZone }: ReceiptNoticeProps) {
  const { t, i18n } = useTranslation();
  if (!occurredAt || !receivedAt || !isDeliveredLate(occurredAt, receivedAt)) return null;
  return (
    <IconText icon="upload-cloud">
      {t("foodSafety.received", { time: formatDateTime(receivedAt, timeZone, i18n.language) })}
    </IconText>
  );
}
