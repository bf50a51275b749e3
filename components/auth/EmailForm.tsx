import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { describeSignInError, useRequestCode } from "@/hooks/auth/use-sign-in";
import { setLanguage } from "@/lib/i18n/preference";
import { createEmailSchema } from "@/lib/email-schema";

import { LanguageChips } from "./LanguageChips";

type EmailFormProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t, i18n } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setError("email", { message: describeSignInError(error) }),
    }),
  );

  return (
    <>
      <Text role="heading" variant="heading">
        {t("auth.signIn")}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t("auth.sendCode")} loading={requestCode.isPending} onPress={submitForm} />
      <Text variant="metadata" tone="secondary" align="center">
        {t("auth.noPassword")}
      </Text>
      <LanguageChips value={i18n.language} onChange={setLanguage} style={styles.languages} />
    </>
  );
}

const styles = StyleSheet.create({ languages: { justifyContent: "center" } });
