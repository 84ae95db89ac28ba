import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { FailureNotice } from '@/components/requests/FailureNotice';
import { useSchemaForm } from '@/components/requests/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/ToastProvider';
import { Touchable } from '@/components/ui/Touchable';
import {
  REPORT_REASON_NAMES,
  REPORT_REASON_VALUES,
  type ReportReason,
  ReportReasonSchema,
} from '@/domain/workouts/report';
import { toOutcome, type RemoteError } from '@/state/remoteErrors';
import { SIZE, SPACE } from '@/theme/tokens';

const ReasonFormSchema = v.object({ reason: ReportReasonSchema });

type ReasonFormProps = {
  explanation: string;
  submitLabel: string;
  successMessage: string;
  initialReason?: ReportReason;
  onSubmit: (reason: ReportReason) => Promise<{ error?: RemoteError }>;
  onClose: () => void;
};

type ReasonSheetProps = ReasonFormProps & { title: string; isOpen: boolean };

/** Asks why a workout is reported or hidden, and closes once the server has accepted it. */
export function ReasonSheet({ title, isOpen, ...formProps }: ReasonSheetProps) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={formProps.onClose}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}

function ReasonForm({
  explanation,
  submitLabel,
  successMessage,
  initialReason,
  onSubmit,
  onClose,
}: ReasonFormProps) {
  const showToast = useToast();
  const { control, submitForm, isSubmitting, failure } = useSchemaForm<{ reason: ReportReason }>(
    ReasonFormSchema,
    { reason: initialReason },
    async ({ reason }) => {
      const outcome = toOutcome(await onSubmit(reason));
      if (outcome.ok) {
        onClose();
        showToast({ message: successMessage });
      }
      return outcome;
    },
  );
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <>
      <Text color="textSecondary">{explanation}</Text>
      <Field label="Reason" error={fieldState.error?.message}>
        <View role="radiogroup" aria-label="Reason">
          {REPORT_REASON_VALUES.map((reason) => {
            const isSelected = reason === field.value;
            return (
              <Touchable
                key={reason}
                role="radio"
                aria-checked={isSelected}
                onPress={() => field.onChange(reason)}
                style={styles.option}
              >
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={22}
                  color={isSelected ? 'accentText' : 'outline'}
                />
                <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
                  {REPORT_REASON_NAMES[reason]}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Field>
      {failure && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
});
