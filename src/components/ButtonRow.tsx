import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
