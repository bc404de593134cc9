import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { ToastMessage } from '../types/toast';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';
import { Row } from './Row';

const TONES = {
  success: { icon: 'circle-check', color: 'accent' },
  warning: { icon: 'circle-exclamation', color: 'warning' },
  danger: { icon: 'triangle-exclamation', color: 'danger' },
} as const;

export interface ToastCardProps {
  message: ToastMessage;
  onDismiss(): void;
}

export function ToastCard({
  message: { tone, title, body, action },
  onDismiss,
}: ToastCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = TONES[tone];
  const button = action ? (
    <PillButton
      label={action.label}
      variant="link"
      size="small"
      onPress={() => {
        onDismiss();
        action.onPress();
      }}
    />
  ) : (
    <IconButton
      icon="xmark"
      variant="plain"
      accessibilityLabel={t('common.closeMessage')}
      onPress={onDismiss}
    />
  );
  return (
    <View testID="toast" style={[styles.toast, { borderColor: colors[color] }]}>
      <Row
        icon={icon}
        iconColor={color}
        title={title}
        subtitle={body}
        trailing={button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.cardGap,
    borderWidth: 1,
    borderRadius: RADIUS.row + 1,
    backgroundColor: colors.elevated,
  },
}));
