import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { Field, type FieldTexts } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldTexts & Omit<InputBoxProps, 'isInvalid' | 'trailing'>;

export function TextField({
  label,
  annotation,
  hint,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} annotation={annotation} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        isInvalid={error !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
    </Field>
  );
}
