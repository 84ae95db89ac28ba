import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A card of full-width rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a RowGroup's look, for a virtualised list. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  padded: { gap: SPACE.md, padding: SPACE.lg },
  // Clips the first row's top border.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  row: { borderTopColor: palette.hairline, borderTopWidth: StyleSheet.hairlineWidth },
}));
