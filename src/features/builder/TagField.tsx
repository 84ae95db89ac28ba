import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { WorkoutTags } from '@/domain/tags';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { useFieldState } from './useDraftValidation';

type TagFieldProps = { path: keyof WorkoutTags; label: string; hint?: string; children: ReactNode };

/** The frame of one of the five tags. It outlines its controls while the tag is missing. */
export function TagField({ path, label, hint, children }: TagFieldProps) {
  const styles = useStyles();
  const { error, registerView } = useFieldState(path);
  const isInvalid = error !== undefined;
  return (
    <View ref={registerView} collapsable={false}>
      <Field label={label} hint={hint} error={error}>
        <View aria-invalid={isInvalid} style={[styles.controls, isInvalid && styles.invalid]}>
          {children}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  controls: { borderRadius: RADIUS.card, gap: SPACE.sm },
  invalid: {
    outlineColor: palette.danger,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
}));
