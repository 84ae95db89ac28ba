import {
  type ComponentType,
  createContext,
  createElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };
export type InputComponent = ComponentType<InputProps>;

/** Lets a sheet supply the input that keeps the sheet above the keyboard. */
export const InputComponentContext = createContext<InputComponent>(TextInput);

export type InputBoxProps = InputProps & {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function InputBox({
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const inputComponent = useContext(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);

  const props: InputProps & { 'aria-invalid': boolean } = {
    ...inputProps,
    'aria-invalid': isInvalid,
    // A multiline input grows instead. iOS moves it above the keyboard only if it does not scroll.
    scrollEnabled: !inputProps.multiline,
    placeholderTextColor: palette.textSecondary,
    style: [styles.input, inputProps.multiline && styles.multiline],
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {createElement(inputComponent, props)}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.track,
    borderCurve: 'continuous',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    flexDirection: 'row',
  },
  focused: { borderColor: palette.accentText, boxShadow: `0 0 0 3px ${palette.accentSoft}` },
  invalid: { borderColor: palette.danger },
  leading: { marginLeft: SPACE.md, marginRight: -SPACE.xs },
  input: {
    color: palette.text,
    flex: 1,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: SIZE.control - 2,
    minWidth: 0,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
}));
