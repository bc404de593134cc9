import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface SwitchProps {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

interface ToggleProps extends SwitchProps {
  accessibilityLabel: string;
}

export function Toggle({
  value,
  onChange,
  isDisabled,
  accessibilityLabel,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track isOn={value} />
    </Touchable>
  );
}

interface ToggleRowProps
  extends
    SwitchProps,
    Pick<RowProps, 'subtitle' | 'icon' | 'accent' | 'leading' | 'badge'> {
  title: string;
}

/** The whole row is the switch. */
export function ToggleRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps} value={<Track isOn={value} />} />
    </Touchable>
  );
}

function Track({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.onFill },
}));
