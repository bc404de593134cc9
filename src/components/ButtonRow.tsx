import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { WrappingRow } from './WrappingRow';

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <WrappingRow gap={SPACING.cardGap} cellStyle={styles.cell}>
      {children}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
