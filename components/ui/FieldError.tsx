import { View } from "react-native";

import { IconText } from "./IconText";

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite">
      <IconText icon="alert-circle" tone="danger">
        {message}
      </IconText>
    </View>
  );
}
