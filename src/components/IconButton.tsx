import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** `plain` has no circle, for use inside a row. */
  variant?: 'round' | 'plain' | 'primary';
  color?: ColorRole;
  isDisabled?: boolean;
}

const ICON_COLORS = {
  round: 'text',
  plain: 'textSecondary',
  primary: 'onFill',
} as const;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'round',
  color = ICON_COLORS[variant],
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  round: { backgroundColor: colors.elevated },
  primary: { backgroundColor: colors.primaryFill },
  plain: { marginHorizontal: -8 },
}));
