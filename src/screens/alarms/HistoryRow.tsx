import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Row';
import { formatHistoryText } from '../../core/alarms/alertSummaryText';
import { formatTime } from '../../core/format/dates';
import { useSetting } from '../../hooks/useSetting';
import type { HistoryEntry } from '../../types/alert';

const KINDS = {
  alarm: { color: 'danger', icon: 'triangle-exclamation' },
  fault: { color: 'warning', icon: 'circle-exclamation' },
  notice: { color: 'accent', icon: 'circle-check' },
} as const;

export const HistoryRow = memo(function HistoryRow({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { title, body } = formatHistoryText(entry, useSetting('unit'));
  const { color, icon } = KINDS[entry.kind];
  return (
    <Row
      accent={color}
      title={title}
      badge={
        entry.status === 'ongoing' && (
          <Badge label={t('alarms.history.ongoing')} color={color} />
        )
      }
      subtitle={body || undefined}
    >
      <View style={styles.times}>
        <IconLabel
          icon={icon}
          color={color}
          label={formatTime(entry.startedAt, 'seconds')}
        />
        {entry.acknowledgedAt === null ? (
          <IconLabel icon="bell" label={t('alarms.history.unacknowledged')} />
        ) : (
          <IconLabel
            icon="check"
            label={t('alarms.history.acknowledgedAt', {
              time: formatTime(entry.acknowledgedAt, 'seconds'),
            })}
          />
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginTop: 2,
  },
});
