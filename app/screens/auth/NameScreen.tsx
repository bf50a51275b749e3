import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BrandLayout } from "@/components/auth/BrandLayout";
import { SignOutSheet } from "@/components/auth/SignOutSheet";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { useSaveName } from "@/hooks/session/use-profile";
import { describeError } from "@/lib/i18n";
import { MAX_NAME_LENGTH } from "@/lib/api/limits";
import { createRequiredTextSchema } from "@/lib/text-schema";

export function NameScreen() {
  const { t } = useTranslation();
  const saveName = useSaveName();
  const [isSignOutVisible, setSignOutVisible] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: "" },
    resolver: zodResolver(z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) })),
  });
  const submitForm = handleSubmit(({ name }) =>
    saveName.mutate(name, {
      onError: (error) => setError("name", { message: describeError(error) }),
    }),
  );

  return (
    <BrandLayout>
      <Text role="heading" variant="heading">
        {t("auth.name.title")}
      </Text>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t("auth.name.label")}
        hint={t("auth.name.hint")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t("common.continue")} loading={saveName.isPending} onPress={submitForm} />
      <Button
        variant="link"
        label={t("auth.signOut.action")}
        onPress={() => setSignOutVisible(true)}
      />
      <SignOutSheet visible={isSignOutVisible} onClose={() => setSignOutVisible(false)} />
    </BrandLayout>
  );
}
