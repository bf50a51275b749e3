import { useMutation } from "@tanstack/react-query";

import { useSession } from "@/hooks/session/use-session";
import { isTransientError, hasErrorCode } from "@/lib/api/errors";
import { describeError, i18n } from "@/lib/i18n";

export function useRequestCode() {
  const { api } = useSession();
  return useMutation({
    mutationFn: (email: string) =>
      api.post("/auth/code", { body: { email, locale: i18n.language } }),
  });
}

export function useVerifyCode(email: string) {
  const session = useSession();
  return useMutation({
    async mutationFn(code: string) {
      const body = { email, code, locale: i18n.language };
      const { token } = await session.api.post("/auth/verify", { body });
      await session.signIn(token);
    },
  });
}

export function describeSignInError(error: unknown): string {
  if (hasErrorCode(error, "sign_in_locked", "rate_limited")) {
    const minutes = Math.ceil(Number(error.details.retryAfterSeconds) / 60);
    return i18n.t("auth.tooManyAttempts", { minutes });
  }
  if (hasErrorCode(error, "validation_failed")) return i18n.t("common.validation.email");
  return isTransientError(error) ? i18n.t("auth.unreachable") : describeError(error);
}
