import { useMutation } from "@tanstack/react-query";

import { useApi } from "@/hooks/session/use-session";
import { useRequestId } from "@/hooks/use-request-id";
import type { Schemas } from "@/lib/api/types";
import type { Shift } from "@/lib/shifts/types";

import { useInvalidateShifts } from "./use-shifts";

/** It refreshes after a failure too: the change may have arrived, or someone else's has. */
function useShiftMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const invalidateShifts = useInvalidateShifts();
  return useMutation({ mutationFn, onSettled: () => void invalidateShifts() });
}

function getParams(shiftId: string) {
  return { path: { shift_id: shiftId } };
}

export function useAddShift() {
  const api = useApi();
  const getRequestId = useRequestId();
  return useShiftMutation((fields: Omit<Schemas["ShiftCreate"], "id">) =>
    api.post("/shifts", { body: { id: getRequestId(fields), ...fields } }),
  );
}

export function useCorrectShift(shiftId: string) {
  const api = useApi();
  const getRequestId = useRequestId();
  return useShiftMutation((fields: Omit<Schemas["ShiftCorrection"], "id">) =>
    api.patch("/shifts/{shift_id}", {
      params: getParams(shiftId),
      body: { id: getRequestId(fields), ...fields },
    }),
  );
}

export function useEndShift(shiftId: string, action: "clock-out" | "void") {
  const api = useApi();
  const getRequestId = useRequestId();
  return useShiftMutation((reason: string) =>
    api.post(`/shifts/{shift_id}/${action}`, {
      params: getParams(shiftId),
      body: { id: getRequestId({ reason }), reason },
    }),
  );
}

export function useApproveShift() {
  const api = useApi();
  return useShiftMutation(({ id, clockInAt, clockOutAt }: Shift) =>
    api.post("/shifts/{shift_id}/approve", {
      params: getParams(id),
      body: { clockInAt, clockOutAt },
    }),
  );
}

export function useSaveShiftNote(shiftId: string) {
  const api = useApi();
  return useShiftMutation((text: string) =>
    api.put("/shifts/{shift_id}/note", { params: getParams(shiftId), body: { text } }),
  );
}
