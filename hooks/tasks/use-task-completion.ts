import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type ScrollView, type View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { playHaptic } from "@/lib/haptics";
import { describeMissing } from "@/lib/tasks/labels";
import { getMissingRequirements } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

import { useQueueTaskAction } from "./use-task-actions";

/** Completes a task, or scrolls to the first thing that blocks it. */
export function useTaskCompletion(task: Task) {
  const { t, i18n } = useTranslation();
  const queueAction = useQueueTaskAction();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const missingItemRef = useRef<View>(null);
  const photoSlotRef = useRef<View>(null);
  const [highlightMissing, setHighlightMissing] = useState(false);
  const missing = getMissingRequirements(task);
  const missingText = missing && describeMissing(missing, t, i18n.language);

  function scrollToMissing() {
    if (!contentRef.current) return;
    const target = missingItemRef.current ?? photoSlotRef.current;
    target?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - spacing.xxl, 0), animated: !isMotionReduced }),
    );
  }

  async function completeTask() {
    if (missingText) {
      playHaptic("warning");
      AccessibilityInfo.announceForAccessibility(missingText);
      setHighlightMissing(true);
      scrollToMissing();
    } else if (await queueAction(task, { kind: "complete" })) {
      playHaptic("success");
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }

  return {
    completeTask,
    missingText,
    highlightMissing,
    scrollRef,
    contentRef,
    missingItemRef,
    photoSlotRef,
  };
}
