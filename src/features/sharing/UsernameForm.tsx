import AtSign from 'lucide-react-native/icons/at-sign';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { useSchemaForm } from '@/components/requests/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { InputBox } from '@/components/ui/InputBox';
import { UsernameSchema } from '@/domain/accounts/account';
import type { Outcome } from '@/state/outcome';
import { SPACE } from '@/theme/tokens';

const UsernameFormSchema = v.object({ username: UsernameSchema });

type UsernameFormProps = {
  label: string;
  hint?: string;
  submitLabel: string;
  enterKeyHint: 'search' | 'send';
  /** Receives a valid username, without spaces or a leading @. */
  onSubmit: (username: string) => Promise<Outcome>;
};

/** A field for another member's exact username, with its submit button beside it. */
export function UsernameForm({
  label,
  hint,
  submitLabel,
  enterKeyHint,
  onSubmit,
}: UsernameFormProps) {
  const { control, submitForm, isSubmitting, failure } = useSchemaForm(
    UsernameFormSchema,
    { username: '' },
    ({ username }) => onSubmit(username),
  );
  const { field, fieldState } = useController({ control, name: 'username' });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message ?? failure?.message}>
      <View style={styles.row}>
        <View style={styles.input}>
          <InputBox
            aria-label={label}
            placeholder="username"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            isInvalid={fieldState.invalid}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={enterKeyHint}
            leading={<Icon icon={AtSign} size={18} color="textSecondary" />}
          />
        </View>
        <Button
          label={submitLabel}
          variant="secondary"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  input: { flexBasis: 140, flexGrow: 1 },
});
