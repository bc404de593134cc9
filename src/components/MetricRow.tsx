import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Measurement } from './Measurement';
import { Row } from './Row';
import { WrappingRow } from './WrappingRow';

interface MetricRowProps {
  label: string;
  /** Formatted text, or an element such as ForceValue. */
  value: ReactNode;
  /** Follows a text value. */
  unit?: string;
  accent?: ColorRole;
  /** Inside the pressable area, such as an icon that hints at `onPress`. */
  accessory?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
}

/** A caption over a value, beside an accent bar. */
export function MetricRow({
  label,
  value,
  unit,
  accent = 'accent',
  accessory,
  onPress,
  accessibilityLabel = label,
}: MetricRowProps): ReactElement {
  return (
    <Row
      accent={accent}
      value={accessory}
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={styles.metric}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <Measurement text={value} unit={unit} />
      ) : (
        value
      )}
    </Row>
  );
}

/** Lays out MetricRows in two columns. */
export function MetricGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <WrappingRow gap={SPACING.rowGap} cellStyle={styles.cell}>
      {children}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  cell: { flexGrow: 1, flexBasis: '45%' },
});
