import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useApi, useSession } from "@/hooks/session/use-session";

// The server deletes about a year of one location's records a second.
const BUSINESS_DELETION_TIMEOUT_MS = 300_000;

// Both deletions unmount their screen, so each shows its own toast.

export function useSoleOwnerships() {
  const api = useApi();
  return useQuery({
    queryKey: ["sole-ownerships"],
    queryFn: async () => (await api.get("/me/sole-ownerships")).items,
    staleTime: 0,
    meta: { persistence: "never" },
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const api = useApi();
  const session = useSession();
  const toast = useToast();
  return useMutation({
    mutationFn: () => api.delete("/me"),
    async onSuccess() {
      await session.signOut();
      toast.success(t("settings.deleteAccount.deleted"));
    },
  });
}

export function useDeleteBusiness(businessId: string) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: (name: string) =>
      api.delete("/businesses/{business_id}", {
        params: { path: { business_id: businessId }, query: { name } },
        timeoutMs: BUSINESS_DELETION_TIMEOUT_MS,
      }),
    onSuccess() {
      toast.success(t("settings.deleteBusiness.deleted"));
      void queryClient.invalidateQueries();
    },
  });
}
