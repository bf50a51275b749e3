import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/ToastProvider";
import { useCountdown } from "@/hooks/auth/use-countdown";
import { describeSignInError, useRequestCode, useVerifyCode } from "@/hooks/auth/use-sign-in";
import { spacing, typography } from "@/lib/theme";

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [code, setCode] = useState("");
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  // The field has no maxLength, which would cut a pasted "123 456" short.
  function changeCode(text: string) {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code || verifyCode.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verifyCode.mutate(digits);
    else verifyCode.reset();
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        restartCountdown();
        changeCode("");
        toast.success(t("auth.code.resent"));
      },
      onError: (error) => toast.error(describeSignInError(error)),
    });
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {t("auth.code.title")}
      </Text>
      <Text tone="secondary">{t("auth.code.message", { email })}</Text>
      <TextField
        autoFocus
        label={t("auth.code.label")}
        value={code}
        onChangeText={changeCode}
        error={verifyCode.error ? describeSignInError(verifyCode.error) : undefined}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        inputStyle={styles.code}
      />
      <Button
        label={t("auth.signIn")}
        disabled={code.length < CODE_LENGTH}
        loading={verifyCode.isPending}
        onPress={() => verifyCode.mutate(code)}
      />
      <View style={styles.links}>
        <Button variant="link" size="small" label={t("auth.code.changeEmail")} onPress={onBack} />
        <Button
          variant="link"
          size="small"
          label={
            remainingSeconds > 0
              ? t("auth.code.resendIn", { seconds: remainingSeconds })
              : t("auth.code.resend")
          }
          disabled={remainingSeconds > 0}
          loading={requestCode.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    marginHorizontal: -spacing.lg,
  },
});
