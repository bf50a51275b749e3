import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useApi } from "@/hooks/session/use-session";
import type { Procedure } from "@/lib/handbook/procedures";

import { RecordingPlayer } from "./RecordingPlayer";

/** Says what to check in an imported draft, and plays the recording that it came from. */
export function SourceNotice({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const api = useApi();
  const { source, transcriptionOutcome, recordingPath } = procedure;
  const notice = source === "document" ? source : transcriptionOutcome;
  return (
    <>
      {notice && procedure.status === "draft" && (
        <Banner
          tone={notice === "document" || notice === "noEngine" ? "accent" : "warning"}
          title={t(`handbook.notices.${notice}.title`)}
          message={t(`handbook.notices.${notice}.message`)}
        />
      )}
      {recordingPath && <RecordingPlayer source={api.getSource(`/media/${recordingPath}`)} />}
    </>
  );
}
