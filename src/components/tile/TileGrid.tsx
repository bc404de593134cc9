import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentSize } from '../../hooks/useContentSize';
import { SPACING } from '../../theme/metrics';

/** Two columns of DeviceTiles across the full width of a Screen. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function useTileWidth(): number {
  const { width } = useContentSize();
  return Math.floor((width - 2 * SPACING.gutter - SPACING.cardGap) / 2);
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.cardGap,
  },
});
