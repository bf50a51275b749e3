import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { type Destination, useLocationSelection } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";

import { type ActivityItem, useMarkNotificationsRead } from "./use-notifications";

/** The fields that an Activity row and a push's data have in common. */
export type NotificationLink = Pick<ActivityItem, "id" | "kind" | "locationId"> &
  Partial<Pick<ActivityItem, "taskId" | "targetId">>;

function getDestination(link: NotificationLink): Destination {
  const taskId = link.taskId ?? "";
  const targetId = link.targetId ?? "";
  switch (link.kind) {
    case "comment":
    case "mention":
    case "reply":
      return { name: "CommentThread", params: { taskId, commentId: targetId } };
    case "taskAssigned":
    case "taskReopened":
      // A task that starts beyond the generated days has no instance yet.
      return taskId ? { name: "TaskDetail", params: { taskId } } : { name: "Activity" };
    case "shiftAutoClosed":
    case "shiftChanged":
      return { name: "ShiftDetail", params: { shiftId: targetId } };
    case "temperatureFailed":
      return { name: "TemperatureUnit", params: { equipmentId: targetId } };
    case "questionEscalated":
    case "questionReplied":
      return { name: "Question", params: { questionId: targetId } };
    case "translationRequested":
      return { name: "QuestionsInbox" };
    case "translationPublished":
      return { name: "Procedure", params: { procedureId: targetId } };
    default:
      // A newer server can send a kind that this version does not know.
      return { name: "Activity" };
  }
}

/** Marks a notification read and opens its screen, switching location if needed. */
export function useOpenNotification() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { memberships } = useProfile();
  const { membership, openLocation } = useLocationSelection();
  const markRead = useMarkNotificationsRead();

  return (link: NotificationLink) => {
    if (!memberships.some(({ locationId }) => locationId === link.locationId)) {
      return toast.error(t("errors.not_found"));
    }
    markRead.mutate(link.id);
    const destination = getDestination(link);
    if (link.locationId === membership?.locationId) {
      const action = destination.params ? StackActions.push : CommonActions.navigate;
      return navigation.dispatch(action(destination.name, destination.params));
    }
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    // A form with unsaved input has stayed open, and is asking whether to discard it.
    const isBlocked = (navigation.getState()?.routes.length ?? 0) > 1;
    if (!isBlocked) openLocation(link.locationId, destination);
  };
}
