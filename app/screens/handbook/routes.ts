import { ProcedureScreen } from "./ProcedureScreen";
import { ProcedureEditorScreen } from "./ProcedureEditorScreen";

export const handbookScreens = {
  Procedure: ProcedureScreen,
  ProcedureEditor: ProcedureEditorScreen,
};
