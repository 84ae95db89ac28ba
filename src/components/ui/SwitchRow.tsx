import { Platform, StyleSheet, Switch } from 'react-native';

import { SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Row } from './Row';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  // react-native-web colours the active thumb through a prop of its own.
  const webProps = Platform.select({ web: { activeThumbColor: palette.onAccent } });
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACE.sm}
          thumbColor={palette.onAccent}
          trackColor={{ false: palette.outline, true: palette.accent }}
          style={styles.switch}
          {...webProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: SPACE.sm, ...Platform.select({ web: { height: 28 } }) },
});
