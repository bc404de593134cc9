import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import type { Alert } from '../../types/alert';

interface AlertOverflowBarProps {
  /** The alerts that the collapsed banner has no room for. */
  overflow: readonly Alert[];
  isExpanded: boolean;
  onToggle(): void;
}

/** "Acknowledge all" appears only once every alert is shown. */
export function AlertOverflowBar({
  overflow,
  isExpanded,
  onToggle,
}: AlertOverflowBarProps): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const styles = useStyles();
  if (isExpanded) {
    return (
      <View style={styles.actions}>
        <PillButton
          label={t('alarms.banner.acknowledgeAll')}
          variant="secondary"
          size="small"
          style={styles.fill}
          onPress={() => alerts.acknowledgeAll()}
        />
        <IconButton
          icon="chevron-down"
          accessibilityLabel={t('alarms.banner.showFewer')}
          onPress={onToggle}
        />
      </View>
    );
  }
  const hasAlarm = overflow.some(({ kind }) => kind === 'alarm');
  const color = hasAlarm ? 'onFill' : 'warning';
  const label = t('alarms.banner.showAll', {
    count: overflow.length,
    names: overflow
      .map(({ message }) =>
        'title' in message ? message.title : message.targetLabel,
      )
      .join(', '),
  });
  return (
    <Touchable
      accessibilityLabel={label}
      aria-expanded={false}
      onPress={onToggle}
      style={[styles.bar, hasAlarm && styles.alarmBar]}
    >
      <Icon name="layer-group" color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={2}
        style={styles.fill}
      >
        {label}
      </AppText>
      <Icon name="chevron-up" size={13} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningTint,
  },
  alarmBar: { backgroundColor: colors.dangerFill },
  actions: { flexDirection: 'row', gap: SPACING.rowGap },
  fill: { flex: 1 },
}));
