import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";

import { useToast } from "@/components/ui/ToastProvider";
import { keepNewestComments, mergeOlderPage } from "@/lib/comments/thread";

import {
  fetchThreadPage,
  getCachedThread,
  type ThreadScope,
  updateCachedThread,
} from "./thread-queries";

const PAGE_SIZE = 50;
const SEARCH_PAGE_SIZE = 200;
const HIGHLIGHT_DURATION_MS = 2000;

/** Resolves to false if the thread has no older page. */
async function loadOlderPage(scope: ThreadScope, limit: number): Promise<boolean> {
  const cursor = getCachedThread(scope)?.nextCursor;
  if (!cursor) return false;
  const page = await fetchThreadPage(scope, { cursor, limit });
  updateCachedThread(scope, (thread) =>
    thread.nextCursor === cursor ? mergeOlderPage(thread, page) : thread,
  );
  return true;
}

export function useOlderComments(scope: ThreadScope) {
  // Pages that were scrolled through would evict other data from the saved cache.
  useEffect(
    () => () => updateCachedThread(scope, (thread) => keepNewestComments(thread, PAGE_SIZE)),
    [scope],
  );
  return useMutation({ mutationFn: () => loadOlderPage(scope, PAGE_SIZE) });
}

/** `revealComment` loads older pages until it has the comment, and highlights it for a moment. */
export function useCommentHighlight(scope: ThreadScope) {
  const toast = useToast();
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const revealComment = useCallback(
    async (commentId: string) => {
      try {
        while (!getCachedThread(scope)?.items.some(({ id }) => id === commentId)) {
          if (!(await loadOlderPage(scope, SEARCH_PAGE_SIZE))) return;
        }
        setHighlightedId(commentId);
      } catch (error) {
        toast.reportError(error);
      }
    },
    [scope, toast],
  );

  return { highlightedId, revealComment };
}
