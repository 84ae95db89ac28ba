import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import type { ChoiceOption } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentsProps<Value> = {
  /** The accessible name. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches what the screen shows; `radio` is a form value. */
  role?: 'radio' | 'tab';
};

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const isTabList = role === 'tab';
  const selectedColor = isTabList ? 'text' : 'onAccent';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles[role]]}
          >
            <Text variant="detailStrong" color={isSelected ? selectedColor : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    backgroundColor: palette.inset,
    borderColor: palette.hairline,
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
  },
  segment: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: RADIUS.input,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.xs,
  },
  radio: { backgroundColor: palette.accent },
  tab: { backgroundColor: palette.raised, boxShadow: `0 1px 3px ${palette.shadow}` },
}));
