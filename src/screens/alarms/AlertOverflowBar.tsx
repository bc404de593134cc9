import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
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
      <ButtonRow>
        <PillButton
          label={t('alarms.banner.showFewer')}
          variant="secondary"
          size="small"
          onPress={onToggle}
        />
        <PillButton
          label={t('alarms.banner.acknowledgeAll')}
          variant="secondary"
          size="small"
          onPress={() => alerts.acknowledgeAll()}
        />
      </ButtonRow>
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
        style={styles.label}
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
  label: { flex: 1 },
}));
