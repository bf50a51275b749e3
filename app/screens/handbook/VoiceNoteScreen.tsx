import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ImportProgress } from "@/components/handbook/ImportProgress";
import { LanguageRow } from "@/components/handbook/LanguageRow";
import { RecordingMeter } from "@/components/handbook/RecordingMeter";
import { RecordingPlayer } from "@/components/handbook/RecordingPlayer";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useProcedureImport } from "@/hooks/handbook/use-procedure-import";
import { useVoiceRecording } from "@/hooks/handbook/use-voice-recording";
import { useAdapters } from "@/lib/adapters/context";
import { describeError } from "@/lib/i18n";

export function VoiceNoteScreen({ route }: StaticScreenProps<{ language: string }>) {
  const { t } = useTranslation();
  const { files, openSettings } = useAdapters();
  const [language, setLanguage] = useState(route.params.language);
  const { stage, file, durationMs, level, startRecording, stopRecording, discardRecording } =
    useVoiceRecording();
  const { importState, startImport, resetImport } = useProcedureImport();
  const isRecording = stage === "recording" || stage === "stopping";
  const isOnServer = importState.stage === "processing";
  const { discardSheet } = useDiscardGuard(isRecording || (file !== undefined && !isOnServer));

  function getMainAction(): ButtonProps {
    if (file) {
      const title = t("handbook.voice.title");
      const onPress = () => startImport({ source: "voice", file, language, title });
      return { label: t("handbook.voice.createDraft"), onPress };
    }
    if (isRecording) {
      const label = t("handbook.voice.stop");
      return { label, icon: "square", loading: stage === "stopping", onPress: stopRecording };
    }
    if (stage === "blocked") {
      return { label: t("common.openSettings"), icon: "settings", onPress: openSettings };
    }
    const label = t(stage === "denied" ? "handbook.voice.allow" : "handbook.voice.record");
    return { label, icon: "mic", loading: stage === "starting", onPress: startRecording };
  }

  function renderContent() {
    if ("progress" in importState) return <ImportProgress source="voice" {...importState} />;
    if (stage === "denied" || stage === "blocked") {
      return (
        <EmptyState
          tone="warning"
          icon="mic-off"
          title={t("handbook.voice.permissionTitle")}
          message={t(`handbook.voice.${stage}`)}
        />
      );
    }
    if (!file) {
      return <RecordingMeter isRecording={isRecording} durationMs={durationMs} level={level} />;
    }
    return (
      <>
        <EmptyState
          compact
          tone="success"
          icon="check"
          title={t("handbook.voice.recordedTitle")}
          message={t("handbook.voice.recordedMessage")}
        />
        {importState.stage === "failed" && (
          <Banner tone="danger" message={describeError(importState.error)} />
        )}
        <RecordingPlayer source={{ uri: files.getUri(file) }} />
        <LanguageRow value={language} onChange={setLanguage} />
        <Button
          label={t("handbook.voice.recordAgain")}
          icon="rotate-ccw"
          variant="secondary"
          onPress={() => {
            resetImport();
            discardRecording();
          }}
        />
      </>
    );
  }

  return (
    <Screen
      scroll
      header={
        <DetailHeader title={t("handbook.voice.title")} subtitle={t("handbook.editor.newTitle")} />
      }
      footer={!("progress" in importState) && <Button size="large" {...getMainAction()} />}
    >
      {renderContent()}
      {discardSheet}
    </Screen>
  );
}
