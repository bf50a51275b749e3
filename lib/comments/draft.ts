import type { LocalPhoto } from "../adapters/types";
import { countCodePoints } from "../text";
import type { Mention } from "./mentions";
import type { CommentQuote } from "./types";

export const MAX_TEXT_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;
const COUNTER_THRESHOLD = 1800;

export type CommentDraft = {
  text: string;
  /** The suggestions that were chosen. They tell apart people with the same name. */
  mentions: Mention[];
  replyTo: CommentQuote | null;
  photos: LocalPhoto[];
  pinToNextInstance: boolean;
};

export const EMPTY_DRAFT: CommentDraft = {
  text: "",
  mentions: [],
  replyTo: null,
  photos: [],
  pinToNextInstance: false,
};

export function hasContent(draft: CommentDraft): boolean {
  return draft.text.trim() !== "" || draft.photos.length > 0;
}

/** Counts as the server does: code points, after trimming. */
export function measureText(text: string) {
  const length = countCodePoints(text.trim());
  return { length, isNearLimit: length >= COUNTER_THRESHOLD, isTooLong: length > MAX_TEXT_LENGTH };
}
