import { createStore } from "zustand/vanilla";

import type { FilesAdapter } from "../adapters/types";
import type { UserStorage } from "../session/user-storage";
import { type CommentDraft, EMPTY_DRAFT, hasContent } from "./draft";

const KEY_PREFIX = "comment-draft.";

type StoredDraft = [taskId: string, draft: CommentDraft];

async function loadDrafts(storage: UserStorage): Promise<Record<string, CommentDraft>> {
  const values = await storage.listValues(KEY_PREFIX);
  return Object.fromEntries(values.map((value) => JSON.parse(value) as StoredDraft));
}

export async function deleteDraftPhotos(storage: UserStorage, files: FilesAdapter): Promise<void> {
  const photos = Object.values(await loadDrafts(storage)).flatMap((draft) => draft.photos);
  await Promise.allSettled(photos.map((photo) => files.delete(photo)));
}

function createDraftStore(storage: UserStorage) {
  const state = createStore<Record<string, CommentDraft>>(() => ({}));
  const getDraft = (taskId: string) => state.getState()[taskId] ?? EMPTY_DRAFT;

  loadDrafts(storage).then(
    (stored) => state.setState((current) => ({ ...stored, ...current })),
    console.warn,
  );

  function updateDraft(taskId: string, changes: Partial<CommentDraft>) {
    const draft = { ...getDraft(taskId), ...changes };
    state.setState({ [taskId]: draft });
    const saving = hasContent(draft)
      ? storage.setItem(KEY_PREFIX + taskId, JSON.stringify([taskId, draft] satisfies StoredDraft))
      : storage.removeItem(KEY_PREFIX + taskId);
    // The draft is still in memory, and sending it reports a full disk.
    saving.catch(console.warn);
  }

  return { state, getDraft, updateDraft };
}

const storesByStorage = new WeakMap<UserStorage, ReturnType<typeof createDraftStore>>();

/** One user's drafts by task id. They are outside React, so typing re-renders only the composer. */
export function getDraftStore(storage: UserStorage) {
  const store = storesByStorage.get(storage) ?? createDraftStore(storage);
  storesByStorage.set(storage, store);
  return store;
}
