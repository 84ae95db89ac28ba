import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

type WebKeyEvent = { key: string; preventDefault(): void };

/** A pressable area with pressed and disabled feedback. Every control of the kit is built on it. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }: TouchableProps) {
  function handleKeyDown(event: WebKeyEvent) {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    }
  }
  // react-native-web activates only the button role on Space.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !disabled;
  const keyboardProps: object = needsSpaceHandler ? { onKeyDown: handleKeyDown } : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboardProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
