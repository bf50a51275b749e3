import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useApi } from "@/hooks/session/use-session";
import { useAdapters } from "@/lib/adapters/context";
import { hasErrorCode } from "@/lib/api/errors";
import {
  buildExportRequest,
  type ExportFormat,
  type ReportFilter,
  type ReportKind,
} from "@/lib/reports/export-request";

export type ExportState = ReturnType<typeof useExport>;

/** Downloads a report and opens the share dialog. Leaving the screen cancels the download. */
export function useExport(kind: ReportKind, filter: ReportFilter) {
  const api = useApi();
  const { files } = useAdapters();
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const cancel = () => controller.current?.abort();
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(format: ExportFormat) {
      controller.current = new AbortController();
      setProgress(0);
      const file = await api.download({
        ...buildExportRequest(kind, format, filter),
        onProgress: setProgress,
        signal: controller.current.signal,
      });
      // The file stays in the cache directory, because the receiving app may read it later.
      await files.share(file);
    },
  });

  return {
    start: mutation.mutate,
    cancel,
    /** The format of the running or the last export. */
    format: mutation.variables,
    isRunning: mutation.isPending,
    /** 0 while the server builds the file. */
    progress,
    error: hasErrorCode(mutation.error, "canceled") ? null : mutation.error,
  };
}
