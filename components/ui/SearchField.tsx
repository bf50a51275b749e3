import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = Pick<TextFieldProps, "placeholder" | "autoFocus" | "style"> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ placeholder, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const label = placeholder ?? t("common.search");
  return (
    <TextField
      {...fieldProps}
      role="searchbox"
      label={label}
      hideLabel
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" size={18} />}
      trailing={
        fieldProps.value !== "" && (
          <IconButton
            icon="x"
            variant="plain"
            label={t("common.clearSearch")}
            onPress={() => fieldProps.onChangeText("")}
          />
        )
      }
    />
  );
}
