import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { SearchField } from "@/components/ui/SearchField";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { PlanUsage } from "@/lib/plans";
import type { Invite } from "@/lib/team/invites";
import { groupMembers, type Member } from "@/lib/team/members";
import { matchesQuery } from "@/lib/text";

import { InviteRow } from "./InviteRow";
import { MemberRow } from "./MemberRow";

type MemberListProps = {
  members: readonly Member[];
  invites: readonly Invite[];
  usage: PlanUsage | undefined;
  currentMemberId: string;
  now: number;
};

export function MemberList({ members, invites, usage, currentMemberId, now }: MemberListProps) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const { people, machines, deactivated } = groupMembers(members, query, i18n.language);
  const matchingInvites = invites.filter(({ email, code, roleTags }) =>
    matchesQuery([email, code, ...roleTags].join(" "), query),
  );
  const hasMatches = [people, machines, deactivated, matchingInvites].flat().length > 0;
  const usageText =
    usage && t("plans.peopleUsage", { used: usage.activePeopleCount, limit: usage.staffLimit });

  const renderMember = (member: Member) => (
    <MemberRow
      key={member.id}
      member={member}
      isCurrentUser={member.id === currentMemberId}
      onPress={() => navigation.navigate("MemberDetail", { memberId: member.id })}
    />
  );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t("team.list.search")} />
      <Section title={t("team.list.people")} detail={usageText} rows={people.map(renderMember)} />
      <Section
        title={t("team.list.invites")}
        rows={matchingInvites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            now={now}
            onPress={() => navigation.navigate("InviteDetail", { inviteId: invite.id })}
          />
        ))}
      />
      <Section title={t("team.list.machines")} rows={machines.map(renderMember)} />
      <Section title={t("team.list.deactivated")} rows={deactivated.map(renderMember)} />
      {!hasMatches && <EmptyState compact icon="search" title={t("common.noMatches")} />}
    </>
  );
}

function Section({ title, detail, rows }: { title: string; detail?: string; rows: ReactNode[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
