import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import type { LocalFile, PickedDocument } from "@/lib/adapters/types";
import { ApiError, isTransientError } from "@/lib/api/errors";
import { requireImportableDocument } from "@/lib/handbook/imports";

import { procedureKeys } from "./use-procedures";

const POLL_INTERVAL_MS = 700;

type ImportRequest = { language: string } & (
  { source: "document"; file: PickedDocument } | { source: "voice"; file: LocalFile; title: string }
);

type ImportState =
  | { stage: "idle" }
  | { stage: "uploading" | "processing"; progress: number }
  | { stage: "failed"; error: Error };

/** Uploads a file, follows its conversion, and returns to the editor with the resulting draft. */
export function useProcedureImport() {
  const api = useApi();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { locationId } = useMembership();
  const [uploadProgress, setUploadProgress] = useState(0);
  const uploadController = useRef<AbortController>(null);

  const upload = useMutation({
    async mutationFn(request: ImportRequest) {
      if (request.source === "document") requireImportableDocument(request.file);
      const { file, ...fields } = request;
      setUploadProgress(0);
      uploadController.current = new AbortController();
      const path = await api.uploadMedia(file, locationId, {
        kind: request.source === "voice" ? "recording" : "document",
        onProgress: setUploadProgress,
        signal: uploadController.current.signal,
      });
      const body = { ...fields, id: randomUUID(), locationId, path };
      return api.post("/procedure-imports", { body });
    },
  });
  const importId = upload.data?.id;

  const { data: result, error: pollError } = useQuery({
    queryKey: procedureKeys.import(locationId, importId),
    queryFn: importId
      ? () =>
          api.get("/procedure-imports/{import_id}", { params: { path: { import_id: importId } } })
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? "processing") === "processing" && POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persistence: "never" },
  });
  const procedureId = result?.status === "done" ? result.id : undefined;

  useEffect(() => () => uploadController.current?.abort(), []);
  useEffect(() => {
    // Waits for focus, since a notification may have opened another screen on top.
    if (procedureId && isFocused) {
      navigation.dispatch(StackActions.popTo("ProcedureEditor", { procedureId }));
    }
  }, [isFocused, navigation, procedureId]);

  function getState(): ImportState {
    if (upload.isIdle) return { stage: "idle" };
    if (upload.isPending) return { stage: "uploading", progress: uploadProgress };
    const conversionError = result?.errorCode ? new ApiError(422, result.errorCode) : null;
    // The server keeps converting while a poll fails.
    const error =
      upload.error ?? conversionError ?? (isTransientError(pollError) ? null : pollError);
    return error
      ? { stage: "failed", error }
      : { stage: "processing", progress: result?.progress ?? 0 };
  }

  return { importState: getState(), startImport: upload.mutate, resetImport: upload.reset };
}
