import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { PushPermissionBanner } from "@/components/notifications/PushPermissionBanner";
import { PagedList } from "@/components/query/PagedList";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from "@/hooks/notifications/use-notifications";
import { useOpenNotification } from "@/hooks/notifications/use-open-notification";
import { useOriginFormatter } from "@/hooks/session/use-origin-formatter";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { spacing } from "@/lib/theme";

export function ActivityScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const formatOrigin = useOriginFormatter();
  const hasUnread = unreadCount > 0 || query.data?.some(({ readAt }) => readAt === null);
  useRefetchOnFocus(query);

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader
          title={t("notifications.title")}
          subtitle={unreadCount > 0 ? t("notifications.unread", { count: unreadCount }) : undefined}
          right={
            hasUnread && (
              <IconButton
                icon="check-circle"
                label={t("notifications.markAllRead")}
                onPress={() => markRead.mutate(null, { onError: toast.reportError })}
              />
            )
          }
        />
      }
    >
      <PushPermissionBanner style={styles.banner} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="bell"
              title={t("notifications.emptyTitle")}
              message={t("notifications.emptyMessage")}
            />
          ) : (
            <PagedList
              query={query}
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => (
                <NotificationRow
                  item={item}
                  origin={formatOrigin(item.locationId, item.createdAt)}
                  onPress={() => openNotification(item)}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
