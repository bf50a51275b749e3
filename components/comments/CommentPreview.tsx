import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/media/PhotoGrid";
import type { DisplayComment } from "@/lib/comments/timeline";
import { formatRelativeDateTime } from "@/lib/format";
import type { PhotoSource } from "@/lib/media/types";

import { CommentFrame } from "./CommentFrame";
import { CommentText } from "./CommentText";
import { DeliveryStatus } from "./DeliveryStatus";

type CommentPreviewProps = {
  comment: DisplayComment;
  now: number;
  timeZone: string;
  numberOfLines?: number;
  onOpenPhotos: (photos: readonly PhotoSource[], index: number) => void;
};

/** A comment outside the timeline, without its actions. */
export function CommentPreview(props: CommentPreviewProps) {
  const { comment, now, timeZone } = props;
  const { i18n } = useTranslation();
  const time = formatRelativeDateTime(comment.createdAt, now, timeZone, i18n.language);
  return (
    <CommentFrame comment={comment} detail={time}>
      <CommentText comment={comment} numberOfLines={props.numberOfLines} />
      <PhotoGrid compact photos={comment.photos} onOpen={props.onOpenPhotos} />
      {comment.delivery && <DeliveryStatus delivery={comment.delivery} />}
    </CommentFrame>
  );
}
