import type { ComponentProps } from "react";

import { Avatar } from "@/components/ui/Avatar";
import type { IconName } from "@/components/ui/Icon";
import { getTemperatureLimits, type Member } from "@/lib/team/members";

type MemberAvatarProps = { member: Member; size?: ComponentProps<typeof Avatar>["size"] };

function getMemberIcon(member: Member): IconName | undefined {
  if (member.kind === "person") return undefined;
  if (member.kind === "robot") return "cpu";
  return getTemperatureLimits(member) ? "thermometer" : "tool";
}

export function MemberAvatar({ member, size }: MemberAvatarProps) {
  return <Avatar name={member.displayName} icon={getMemberIcon(member)} size={size} />;
}
