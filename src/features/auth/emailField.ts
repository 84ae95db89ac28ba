import type { TextFieldProps } from '@/components/ui/TextField';

export type AccountFormProps = { initialEmail: string; onEmailChange: (email: string) => void };

export function getEmailFieldProps(onEmailChange: (email: string) => void): TextFieldProps {
  return {
    label: 'E-mail',
    inputMode: 'email',
    autoComplete: 'email',
    // Tells iOS to save the password under this field.
    textContentType: 'username',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onChange: (event) => onEmailChange(event.nativeEvent.text),
  };
}
