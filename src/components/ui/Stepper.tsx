import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE } from '@/theme/tokens';

import { IconButton } from './IconButton';

type StepperProps = {
  /** The input's accessible name; the buttons are "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  /** Receives a typed value unclamped, and 0 for text that is no integer: the caller validates. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  isInvalid?: boolean;
};

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  isInvalid = false,
}: StepperProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Holds the text while it is edited, so that a cleared input stays empty.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    const digits = text.normalize('NFKC').trim();
    setTypedText(text);
    onChange(/^\d+$/.test(digits) ? Number(digits) : 0);
  }

  function applyStep(nextValue: number) {
    setTypedText(null);
    onChange(clamp(nextValue, min, max));
  }

  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        color="accentText"
        disabled={value <= min}
        onPress={() => applyStep((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={typedText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={4}
        selectTextOnFocus
        style={[styles.input, { width: 36 * fontScale }]}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        color="accentText"
        disabled={value >= max}
        onPress={() => applyStep((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: {
    alignItems: 'center',
    backgroundColor: palette.inset,
    borderColor: palette.inset,
    borderCurve: 'continuous',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    flexDirection: 'row',
  },
  invalid: { borderColor: palette.danger },
  input: {
    color: palette.text,
    flexGrow: 1,
    fontSize: 17,
    fontWeight: '700',
    minHeight: SIZE.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
}));
