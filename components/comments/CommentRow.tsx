import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/media/PhotoGrid";
import { Button } from "@/components/ui/Button";
import { IconText } from "@/components/ui/IconText";
import {
  type CommentAction,
  listCommentActions,
  type ThreadPermissions,
} from "@/lib/comments/actions";
import type { CommentRowData, DisplayComment } from "@/lib/comments/timeline";
import type { ReactionKind } from "@/lib/comments/types";
import { formatNameList, formatRelativeDateTime, formatTime, getFirstName } from "@/lib/format";
import type { PhotoSource } from "@/lib/media/types";
import { isDeliveredLate } from "@/lib/offline-queue/late-delivery";
import { colors, spacing, tones } from "@/lib/theme";

import { ACTION_APPEARANCES } from "./appearance";
import { CommentFrame } from "./CommentFrame";
import { CommentText } from "./CommentText";
import { DeliveryStatus } from "./DeliveryStatus";
import { QuoteText } from "./QuoteText";
import { ReactionBar } from "./ReactionBar";
import { SwipeToReply } from "./SwipeToReply";
import { TranslatedCommentText } from "./TranslatedCommentText";

/** What every row of a thread shares. Keep its identity stable: rows are memoized. */
export type RowContext = {
  selfId: string;
  timeZone: string;
  permissions: ThreadPermissions;
  translatedIds: string[];
  openMenu: (comment: DisplayComment) => void;
  runAction: (action: CommentAction, comment: DisplayComment) => void;
  toggleReaction: (comment: DisplayComment, kind: ReactionKind) => void;
  revealComment: (commentId: string) => void;
  openPhotos: (photos: readonly PhotoSource[], index: number) => void;
};

type CommentRowProps = { row: CommentRowData; isHighlighted: boolean; context: RowContext };

/** Any change to the thread rebuilds every row, so rows are compared by content. */
function arePropsEqual(previous: CommentRowProps, next: CommentRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const CommentRow = memo(function CommentRow({
  row,
  isHighlighted,
  context,
}: CommentRowProps) {
  const { t, i18n } = useTranslation();
  const { comment, isGrouped, showsReaders } = row;
  const { createdAt, occurredAt, replyTo, delivery } = comment;
  const actions = listCommentActions(comment, context.permissions);
  const canReply = actions.includes("reply");
  const openMenu = () => context.openMenu(comment);

  const time = formatTime(createdAt, context.timeZone);
  const details = [time];
  if (isDeliveredLate(occurredAt, createdAt)) {
    const written = formatRelativeDateTime(occurredAt, createdAt, context.timeZone, i18n.language);
    details.push(t("comments.written", { time: written.toLowerCase() }));
  }
  if (comment.editedAt) details.push(t("comments.edited"));

  const accessibilityActions = [
    ...(canReply ? [{ name: "react", label: t("comments.actions.react") }] : []),
    ...actions.map((name) => ({ name, label: t(ACTION_APPEARANCES[name].labelKey) })),
  ];
  const runAccessibilityAction = (name: string) => {
    const action = actions.find((candidate) => candidate === name);
    return action ? context.runAction(action, comment) : openMenu();
  };
  const Body = context.translatedIds.includes(comment.id) ? TranslatedCommentText : CommentText;
  const readerNames = comment.readers.map((reader) => getFirstName(reader.name));

  return (
    <SwipeToReply enabled={canReply} onReply={() => context.runAction("reply", comment)}>
      {/* Not one accessible element, so that a screen reader reaches the controls inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={300}
        onLongPress={actions.length > 0 ? openMenu : undefined}
        onPress={delivery ? openMenu : undefined}
        unstable_pressDelay={80}
        style={({ pressed }) => [
          styles.row,
          isGrouped && styles.grouped,
          pressed && styles.pressed,
          isHighlighted && styles.highlighted,
        ]}
      >
        <CommentFrame comment={comment} detail={details.join(" · ")} isGrouped={isGrouped}>
          {replyTo && (
            <Pressable
              role="button"
              aria-label={t("comments.goToOriginal", {
                name: replyTo.authorName,
                text: replyTo.text,
              })}
              hitSlop={{ top: spacing.lg, bottom: spacing.sm }}
              onPress={() => context.revealComment(replyTo.id)}
              onLongPress={openMenu}
              style={styles.quote}
            >
              <QuoteText quote={replyTo} />
            </Pressable>
          )}
          {comment.deletedAt ? (
            <IconText icon="slash">{t("comments.deleted")}</IconText>
          ) : (
            <Body
              comment={comment}
              accessible
              accessibilityHint={`${comment.authorName}, ${time}`}
              accessibilityActions={accessibilityActions}
              onAccessibilityAction={(event) =>
                runAccessibilityAction(event.nativeEvent.actionName)
              }
            />
          )}
          <PhotoGrid
            recordId={comment.id}
            photos={comment.photos}
            onOpen={context.openPhotos}
            onLongPress={openMenu}
          />
          <ReactionBar
            reactions={comment.reactions}
            selfId={context.selfId}
            onToggle={(kind) => context.toggleReaction(comment, kind)}
            onLongPress={() => context.runAction("showReactions", comment)}
          />
          {comment.pinToNextInstance && (
            <IconText icon="bookmark" tone="accent" variant="caption">
              {t("comments.handover.marked")}
            </IconText>
          )}
          {showsReaders && (
            <IconText icon="eye" variant="caption">
              {t("comments.seenBy", { names: formatNameList(readerNames, i18n.language) })}
            </IconText>
          )}
          {delivery && <DeliveryStatus delivery={delivery} />}
          {delivery?.status === "rejected" && (
            <View style={styles.buttons}>
              {(["retry", "remove"] as const).map((action) => (
                <Button
                  key={action}
                  size="small"
                  variant="secondary"
                  label={t(ACTION_APPEARANCES[action].labelKey)}
                  onPress={() => context.runAction(action, comment)}
                />
              ))}
            </View>
          )}
        </CommentFrame>
      </Pressable>
    </SwipeToReply>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  grouped: { paddingTop: 2 },
  pressed: { backgroundColor: colors.pressed },
  highlighted: { backgroundColor: tones.warning.badge },
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.outline },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
