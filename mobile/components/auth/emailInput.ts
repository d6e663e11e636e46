import type { TextInputProps } from "react-native";

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
};
