import * as v from 'valibot';

import { FailureNotice } from '@/components/requests/FailureNotice';
import { useRunAction } from '@/components/requests/useRunAction';
import { useSchemaForm } from '@/components/requests/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { Text } from '@/components/ui/Text';
import { WorkoutNameSchema } from '@/domain/workouts/workout';
import { useAppDispatch } from '@/state/hooks';
import type { selectRefusedWrites } from '@/state/pendingWrites';
import { resolveRefusal } from '@/state/resolveRefusal';

type RefusedWrite = ReturnType<typeof selectRefusedWrites>[number];

const RenameSchema = v.object({ name: WorkoutNameSchema });

const RESOLUTION_BUTTONS = {
  keepCopy: { label: 'Keep mine as a copy', variant: 'primary' },
  overwrite: { label: 'Overwrite with mine', variant: 'secondary' },
  retry: { label: 'Try again', variant: 'primary' },
} as const;

export function RefusedWriteCard({ write }: { write: RefusedWrite }) {
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();

  async function discardWrite() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: "It exists only on this device, so it can't be brought back.",
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(resolveRefusal(write.entryId, { kind: 'discard' }));
    }
  }

  function renderResolution(kind: RefusedWrite['refusal']['resolutions'][number]) {
    if (kind === 'rename') {
      return <RenameForm key={kind} write={write} />;
    }
    if (kind === 'discard') {
      return <Button key={kind} label="Discard" variant="danger" onPress={discardWrite} />;
    }
    return (
      <Button
        key={kind}
        {...RESOLUTION_BUTTONS[kind]}
        onPress={() => runAction(resolveRefusal(write.entryId, { kind }))}
      />
    );
  }

  return (
    <Card>
      <Text variant="bodyStrong" headingLevel={3}>
        {write.name === null ? write.label : `${write.label}: ${write.name}`}
      </Text>
      <Text variant="detail" color="textSecondary">
        {write.refusal.message}
      </Text>
      {write.refusal.resolutions.map(renderResolution)}
    </Card>
  );
}

function RenameForm({ write }: { write: RefusedWrite }) {
  const dispatch = useAppDispatch();
  const { control, submitForm, failure } = useSchemaForm(
    RenameSchema,
    { name: write.name ?? '' },
    ({ name }) => dispatch(resolveRefusal(write.entryId, { kind: 'rename', name })),
  );
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="New name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {failure && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button label="Rename and sync" onPress={submitForm} />
    </>
  );
}
