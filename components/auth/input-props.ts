import type { TextFieldProps } from '../ui/TextField';

export const NAME_INPUT_PROPS = {
  label: 'Name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

/** For a field whose return key moves to the next one, without closing the keyboard. */
export const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } satisfies Partial<TextFieldProps>;

/** An email field above a password field. iOS pairs it with a saved password only if its type is `username`. */
export const USERNAME_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  ...NEXT_KEY_PROPS,
  textContentType: 'username',
} satisfies TextFieldProps;
