import { FailureNotice } from '@/components/requests/FailureNotice';
import { useSchemaForm } from '@/components/requests/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { Text } from '@/components/ui/Text';
import { SignInSchema } from '@/domain/accounts/account';
import { signIn } from '@/state/auth';
import { selectServerInfo } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { type AccountFormProps, getEmailFieldProps } from './emailField';

export function SignInForm({ initialEmail, onEmailChange }: AccountFormProps) {
  const dispatch = useAppDispatch();
  const supportContact = useAppSelector(selectServerInfo)?.supportContact;
  const { control, setFocus, submitForm, isSubmitting, failure } = useSchemaForm(
    SignInSchema,
    { email: initialEmail, password: '' },
    (values) => dispatch(signIn(values)),
  );

  return (
    <>
      <ControlledTextField
        control={control}
        name="email"
        {...getEmailFieldProps(onEmailChange)}
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {failure && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      {supportContact ? (
        <Text variant="detail" color="textSecondary" selectable>
          Forgot your password? Contact {supportContact} for a temporary one.
        </Text>
      ) : null}
    </>
  );
}
