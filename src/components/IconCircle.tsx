import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
}

export function IconCircle({ icon, size = 44 }: IconCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.38)} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
}));
