import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { CommentReaction } from "@/lib/comments/types";

import { REACTION_ICONS } from "./appearance";

type ReactionsSheetProps = { reactions: CommentReaction[] | null; onClose: () => void };

export function ReactionsSheet({ reactions, onClose }: ReactionsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={reactions !== null}
      onClose={onClose}
      title={t("comments.reactions.title")}
      padded={false}
    >
      {reactions?.flatMap(({ kind, people }) =>
        people.map((person) => (
          <ListRow
            key={`${kind} ${person.id}`}
            title={person.name}
            leading={<Avatar name={person.name} />}
            trailing={<Badge icon={REACTION_ICONS[kind]} label={t(`comments.reactions.${kind}`)} />}
          />
        )),
      )}
    </Sheet>
  );
}
