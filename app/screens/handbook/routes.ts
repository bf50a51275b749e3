import { DocumentImportScreen } from "./DocumentImportScreen";
import { ProcedureEditorScreen } from "./ProcedureEditorScreen";
import { ProcedureScreen } from "./ProcedureScreen";
import { ProcedureVersionEditorScreen } from "./ProcedureVersionEditorScreen";
import { VoiceNoteScreen } from "./VoiceNoteScreen";

export const handbookScreens = {
  Procedure: ProcedureScreen,
  ProcedureEditor: ProcedureEditorScreen,
  ProcedureVersionEditor: ProcedureVersionEditorScreen,
  VoiceNote: VoiceNoteScreen,
  DocumentImport: DocumentImportScreen,
};
