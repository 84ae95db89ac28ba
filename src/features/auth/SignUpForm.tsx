import { Link } from 'expo-router';

import { FailureNotice } from '@/components/requests/FailureNotice';
import { useSchemaForm } from '@/components/requests/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { Text } from '@/components/ui/Text';
import { SignUpSchema } from '@/domain/accounts/account';
import { signUp } from '@/state/auth';
import { useAppDispatch } from '@/state/hooks';
import { createStylesHook } from '@/theme/createStylesHook';

import { type AccountFormProps, getEmailFieldProps } from './emailField';

export function SignUpForm({ initialEmail, onEmailChange }: AccountFormProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { control, setFocus, submitForm, isSubmitting, failure } = useSchemaForm(
    SignUpSchema,
    { email: initialEmail, username: '', password: '' },
    (values) => dispatch(signUp(values)),
  );

  return (
    <>
      <ControlledTextField
        control={control}
        name="username"
        label="Username"
        hint="3 to 20 letters, digits or underscores. Friends find you by it."
        autoComplete="nickname"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint="At least 8 characters."
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {failure && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
      <Text variant="detail" color="textSecondary" style={styles.terms}>
        By joining you accept the{' '}
        <Link href="/rules" style={styles.link}>
          community rules
        </Link>
        . The{' '}
        <Link href="/privacy" style={styles.link}>
          privacy page
        </Link>{' '}
        says what we store.
      </Text>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  terms: { textAlign: 'center' },
  link: { color: palette.accentText, textDecorationLine: 'underline' },
}));
