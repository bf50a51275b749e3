import type { ApiClient } from "@/lib/api/client";
import { createRequiredContext } from "@/lib/create-required-context";
import type { Session } from "@/lib/session/session";
import type { UserScope } from "@/lib/session/user-scope";
import type { UserStorage } from "@/lib/session/user-storage";

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");
export const [UserScopeContext, useUserScope] =
  createRequiredContext<UserScope>("UserScopeContext");

export function useApi(): ApiClient {
  return useUserScope().api;
}

/** Storage for the user's drafts and preferences. Sign-out deletes it. */
export function useUserStorage(): UserStorage {
  return useUserScope().storage;
}
