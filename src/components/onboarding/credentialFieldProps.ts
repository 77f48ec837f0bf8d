import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers a saved password only for a field of this content type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
