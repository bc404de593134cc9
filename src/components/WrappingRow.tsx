import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface WrappingRowProps {
  gap: number;
  /** Sizes the view around each child. */
  cellStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function WrappingRow({
  gap,
  cellStyle,
  children,
}: WrappingRowProps): ReactElement {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
