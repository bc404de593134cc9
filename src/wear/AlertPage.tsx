import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PillButton } from '../components/PillButton';
import { DARK_COLORS } from '../theme/colors';
import type { WatchAlert } from '../types/watch';
import { Page, type CommandProps } from './Page';

/** The most urgent alert. It covers every other page until it is acknowledged. */
export function AlertPage({
  alerts,
  isBusy,
  onAction,
}: CommandProps & { alerts: WatchAlert[] }): ReactElement {
  const { t } = useTranslation();
  const [{ id, title, body }, ...otherAlerts] = alerts;
  return (
    <Page style={styles.page}>
      <View style={styles.heading}>
        <Icon name="triangle-exclamation" size={16} color="onFill" />
        {otherAlerts.length > 0 && (
          <AppText variant="captionStrong">
            {t('watch.moreAlerts', { count: otherAlerts.length })}
          </AppText>
        )}
      </View>
      <View role="alert" aria-live="assertive">
        <AppText variant="label" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" isCentered>
          {body}
        </AppText>
      </View>
      <PillButton
        label={t('watch.acknowledge')}
        size="small"
        variant="inverse"
        isDisabled={isBusy}
        onPress={() => onAction({ name: 'acknowledge', alertId: id })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: 6,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 26,
    backgroundColor: DARK_COLORS.dangerFill,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
