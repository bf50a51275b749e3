import { InviteDetailScreen } from "./InviteDetailScreen";
import { InviteEditorScreen } from "./InviteEditorScreen";
import { MachineEditorScreen } from "./MachineEditorScreen";
import { MemberDetailScreen } from "./MemberDetailScreen";

export const teamScreens = {
  MemberDetail: MemberDetailScreen,
  MachineEditor: MachineEditorScreen,
  InviteEditor: InviteEditorScreen,
  InviteDetail: InviteDetailScreen,
};
