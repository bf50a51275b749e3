import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import type { CommentQuote } from "@/lib/comments/types";
import { getFirstName } from "@/lib/format";
import { splitWords } from "@/lib/text";

export function QuoteText({ quote, prefix }: { quote: CommentQuote; prefix?: string }) {
  const { t } = useTranslation();
  return (
    <Text variant="metadata" tone="secondary" numberOfLines={1}>
      {prefix && `${prefix} `}
      <Text variant="metadata" tone="neutral" weight="semibold">
        {getFirstName(quote.authorName)}
      </Text>
      {prefix ? ": " : " "}
      {quote.deleted ? t("comments.deleted") : splitWords(quote.text).join(" ")}
    </Text>
  );
}
