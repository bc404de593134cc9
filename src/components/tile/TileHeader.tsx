import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slot } from '../../types/device';
import { AppText } from '../AppText';
import { SimBadge } from '../Badge';
import { SlotBadge } from '../SlotBadge';

interface TileHeaderProps {
  name: string;
  slot: Slot;
  isSimulated: boolean;
  variant?: 'lost' | 'alarm';
}

export const TileHeader = memo(function TileHeader({
  name,
  slot,
  isSimulated,
  variant,
}: TileHeaderProps): ReactElement {
  const fillColor = variant === 'alarm' ? 'onFill' : undefined;
  return (
    <View style={styles.header}>
      <SlotBadge slot={slot} variant={variant} />
      <View style={styles.titleGroup}>
        <AppText
          variant="label"
          color={fillColor}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        {isSimulated && <SimBadge color={fillColor} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 2,
  },
  name: { maxWidth: '100%', fontSize: 13, lineHeight: 18 },
});
