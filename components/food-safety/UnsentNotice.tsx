import { useTranslation } from "react-i18next";

import { IconText } from "@/components/ui/IconText";
import type { Reading } from "@/lib/food-safety/readings";
import { describeError } from "@/lib/i18n";

/** Says that `reading` is still on this phone, and why if the server refused it. */
export function UnsentNotice({ reading: { queueEntry, pass } }: { reading: Reading }) {
  const { t } = useTranslation();
  if (!queueEntry) return null;
  return (
    <>
      <IconText icon="cloud-off" tone={pass ? "warning" : "danger"} weight="semibold">
        {t(pass ? "foodSafety.unsent" : "foodSafety.unsentFail")}
      </IconText>
      {queueEntry.status === "rejected" && (
        <IconText icon="alert-circle" tone="danger">
          {describeError(queueEntry.rejection)}
        </IconText>
      )}
    </>
  );
}
