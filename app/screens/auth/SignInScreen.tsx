import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BrandLayout } from "@/components/auth/BrandLayout";
import { CodeForm } from "@/components/auth/CodeForm";
import { EmailForm } from "@/components/auth/EmailForm";
import { Banner } from "@/components/ui/Banner";

type SignInScreenProps = { hasSessionExpired: boolean; hasInvite: boolean };

export function SignInScreen({ hasSessionExpired, hasInvite }: SignInScreenProps) {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false });

  if (isCodeSent) {
    return (
      <BrandLayout>
        <CodeForm email={email} onBack={() => setStep({ email, isCodeSent: false })} />
      </BrandLayout>
    );
  }
  return (
    <BrandLayout>
      {hasSessionExpired && <Banner icon="log-out" message={t("auth.sessionExpired")} />}
      {hasInvite && <Banner tone="accent" icon="user-plus" message={t("auth.inviteWaiting")} />}
      <EmailForm
        initialEmail={email}
        onCodeSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })}
      />
    </BrandLayout>
  );
}
