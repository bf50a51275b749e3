import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { PagedList } from "@/components/query/PagedList";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ApproveSheet } from "@/components/shifts/ApproveSheet";
import { ReviewCard } from "@/components/shifts/ReviewCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useMembership } from "@/hooks/session/use-membership";
import { useReviewQueue } from "@/hooks/shifts/use-shifts";
import { useNow } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { Shift } from "@/lib/shifts/types";
import { spacing } from "@/lib/theme";

export function ShiftReviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: membershipId, isOwner, location } = useMembership();
  const now = useNow();
  const query = useReviewQueue();
  const [approvalShiftId, setApprovalShiftId] = useState<string | null>(null);
  const shiftToApprove = query.data?.find(({ id }) => id === approvalShiftId) ?? null;
  useRefetchOnFocus(query);

  function renderCard({ item: shift }: { item: Shift }) {
    return (
      <View style={styles.card}>
        <ReviewCard
          shift={shift}
          now={now}
          timeZone={location.timezone}
          canApprove={isOwner || shift.membershipId !== membershipId}
          onOpen={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
          onCorrect={() => navigation.navigate("CorrectShift", { shiftId: shift.id })}
          onApprove={() => setApprovalShiftId(shift.id)}
        />
      </View>
    );
  }

  return (
    <Screen
      padded={false}
      header={<DetailHeader title={t("shifts.review.title")} subtitle={location.name} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
        {(shifts) =>
          shifts.length === 0 ? (
            <EmptyState
              icon="check"
              tone="success"
              title={t("shifts.review.emptyTitle")}
              message={t("shifts.review.emptyMessage")}
            />
          ) : (
            <PagedList
              query={query}
              data={shifts}
              keyExtractor={(shift) => shift.id}
              renderItem={renderCard}
              ListHeaderComponent={<Text tone="secondary">{t("shifts.review.explanation")}</Text>}
            />
          )
        }
      </QueryBoundary>
      <ApproveSheet shift={shiftToApprove} onClose={() => setApprovalShiftId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md } });
