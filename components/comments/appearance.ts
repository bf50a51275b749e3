import type { IconName } from "@/components/ui/Icon";
import type { CommentAction } from "@/lib/comments/actions";
import type { ReactionKind } from "@/lib/comments/types";
import type { TranslationKey } from "@/lib/i18n";

export const REACTION_ICONS: Record<ReactionKind, IconName> = {
  like: "thumbs-up",
  looking: "eye",
  done: "check",
  thanks: "heart",
  question: "help-circle",
};

export const REACTION_KINDS = Object.keys(REACTION_ICONS) as ReactionKind[];

export const ACTION_APPEARANCES = {
  reply: { labelKey: "comments.actions.reply", icon: "corner-up-left" },
  copy: { labelKey: "common.copy", icon: "copy" },
  translate: { labelKey: "translation.translate", icon: "globe" },
  showReactions: { labelKey: "comments.actions.showReactions", icon: "users" },
  pin: { labelKey: "comments.handover.toggle", icon: "bookmark" },
  unpin: { labelKey: "comments.handover.remove", icon: "bookmark" },
  edit: { labelKey: "common.edit", icon: "edit-2" },
  delete: { labelKey: "common.delete", icon: "trash-2" },
  retry: { labelKey: "common.retry", icon: "refresh-cw" },
  remove: { labelKey: "common.remove", icon: "trash-2" },
} as const satisfies Record<CommentAction, { labelKey: TranslationKey; icon: IconName }>;

/** The width of the column that holds a comment's avatar or an event's icon. */
export const AVATAR_WIDTH = 32;
