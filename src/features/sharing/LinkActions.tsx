import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Workout } from '@/domain/workouts/workout';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { useShareLink } from './useShareLink';

export function LinkActions({ workout, onCopied }: { workout: Workout; onCopied: () => void }) {
  const styles = useStyles();
  const { copyText, openShareSheet } = useServices().linkSharing;
  const url = useShareLink(workout.id);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError() {
    setErrorMessage("That didn't work. Select the link above to copy it.");
  }

  return (
    <>
      <Field
        label="Link"
        hint={
          workout.isPublic
            ? 'Anyone with the link can view this workout, even if it turns private.'
            : 'This workout is private, but anyone with the link can still view it.'
        }
        error={errorMessage}
      >
        <Text variant="detail" selectable style={styles.link}>
          {url}
        </Text>
      </Field>
      <ButtonRow>
        <Button
          label="Copy link"
          icon={Link}
          variant={openShareSheet ? 'secondary' : 'primary'}
          onPress={() => copyText(url).then(onCopied, showError)}
        />
        {openShareSheet && (
          <Button
            label="Share link"
            icon={Share}
            onPress={() => openShareSheet({ title: workout.name, url }).catch(showError)}
          />
        )}
      </ButtonRow>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  link: {
    backgroundColor: palette.inset,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    padding: SPACE.md,
  },
}));
