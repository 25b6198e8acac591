import { Platform } from "react-native";

import { LIMITS } from "@domain/limits";

import type { TextFieldProps } from "../ui/TextField";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  label: "Email",
  placeholder: "name@example.com",
  inputMode: "email",
  autoComplete: "email",
  // iOS pairs a saved password with the field of this type.
  textContentType: "username",
} satisfies TextFieldProps;

export const PASSWORD_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  label: "Password",
  secureTextEntry: true,
  autoComplete: "current-password",
  returnKeyType: "go",
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  autoComplete: "new-password",
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
} satisfies TextFieldProps;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: "Name",
  hint: "Neighbors see this name.",
  characterLimit: LIMITS.displayNameMaxLength,
  autoCapitalize: "words",
  autoComplete: "name",
  autoCorrect: false,
} satisfies TextFieldProps;

export const HOME_ADDRESS_FIELD_PROPS = {
  label: "Home address",
  placeholder: "Street, town and zip code",
  hint: "Private. Neighbors see only your zip code.",
  characterLimit: LIMITS.homeAddressMaxLength,
  autoCapitalize: "words",
  // Android's "street-address" fills only the street line, without the zip code.
  autoComplete: Platform.OS === "android" ? "postal-address" : "street-address",
  autoCorrect: false,
} satisfies TextFieldProps;

/** For a field whose return key moves the focus, with the keyboard kept open. */
export const NEXT_KEY_PROPS = { returnKeyType: "next", submitBehavior: "submit" } as const;
