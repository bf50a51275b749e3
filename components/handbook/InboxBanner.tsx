import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useInboxCount } from "@/hooks/questions/use-questions";

/** For managers only. Renders nothing while the inbox is empty. */
export function InboxBanner({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const count = useInboxCount();
  if (count === 0) return null;
  return <Banner icon="inbox" message={t("handbook.list.inbox", { count })} onPress={onPress} />;
}
