import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

test("each new message is announced once", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { rerender } = renderHook(useAnnouncement, {
    initialProps: undefined as string | undefined,
  });

  for (const message of ["Too long", "Too long", undefined, "Required"]) rerender(message);

  expect(announce.mock.calls).toEqual([["Too long"], ["Required"]]);
});
