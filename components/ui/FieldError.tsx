import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { IconText } from "./IconText";

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <IconText icon="alert-circle" tone="danger">
        {message}
      </IconText>
    </View>
  );
}
