import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useUserStorage } from "@/hooks/session/use-session";
import type { ProcedureDraft } from "@/lib/handbook/draft";

type DraftState = { draft: ProcedureDraft | null; isRestored: boolean };

/** An unsaved edit that is written to the phone on every change, so that it survives a restart. */
export function useStoredDraft(draftKey: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const storage = useUserStorage();
  const storageKey = `procedure-draft.${draftKey}`;
  const [state, setState] = useState<DraftState>();

  useEffect(() => {
    void storage
      .getItem(storageKey)
      .then((json) => JSON.parse(json ?? "null") as ProcedureDraft | null)
      // An unreadable draft must not keep the editor from opening.
      .catch(() => null)
      .then((draft) => setState({ draft, isRestored: draft !== null }));
  }, [storage, storageKey]);

  function storeDraft(draft: ProcedureDraft | null) {
    setState((previous) => ({ draft, isRestored: Boolean(draft && previous?.isRestored) }));
    const write = draft
      ? storage.setItem(storageKey, JSON.stringify(draft))
      : storage.removeItem(storageKey);
    write.catch(() => toast.error(t("handbook.editor.notKept")));
  }

  return { ...state, isLoaded: state !== undefined, storeDraft };
}
