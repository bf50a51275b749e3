import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useQueueState } from "@/hooks/offline-queue/use-offline-queue";
import { useSession } from "@/hooks/session/use-session";

/** Confirms a sign-out, warning that unsent changes would be lost. */
export function SignOutSheet(props: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const unsentCount = useQueueState(({ entries }) => entries.length);
  const hasUnsentChanges = unsentCount > 0;
  return (
    <ConfirmSheet
      {...props}
      title={t("auth.signOut.title")}
      message={
        hasUnsentChanges
          ? t("auth.signOut.unsent", { count: unsentCount })
          : t("auth.signOut.message")
      }
      confirmLabel={t(hasUnsentChanges ? "auth.signOut.discardAction" : "auth.signOut.action")}
      destructive={hasUnsentChanges}
      onDone={() => void session.signOut()}
    />
  );
}
