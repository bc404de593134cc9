import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { MetricGrid, MetricRow } from '../../components/MetricRow';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { formatTimeRange } from '../../core/format/dates';
import { useContentSize } from '../../hooks/useContentSize';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import type { LogDevice } from '../../types/log';
import { formatFigureValue, getDeviceFigures } from './deviceFigures';
import { TaskErrorNotice } from './TaskErrorNotice';
import { ThresholdForm } from './ThresholdForm';
import type { LogAnalysis } from './useLogAnalysis';

interface StatisticsCardProps {
  analysis: LogAnalysis;
  device: LogDevice;
}

/** On a narrower screen, the threshold's label and icon need a row of their own. */
const MIN_TWO_COLUMN_WIDTH = 360;

export function StatisticsCard({
  analysis,
  device,
}: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const [isEditing, setIsEditing] = useState(false);
  const { statistics, thresholdTimes, isWholeLog, range } = analysis;
  const figures = getDeviceFigures(analysis, device, unit);
  const TimesLayout =
    useContentSize().width < MIN_TWO_COLUMN_WIDTH ? Fragment : MetricGrid;
  const times = figures.thresholdTimes;
  const openEditor = (): void => setIsEditing(true);
  const closeEditor = (): void => setIsEditing(false);

  return (
    <Card
      title={t(
        `logDetail.statistics.${isWholeLog ? 'wholeLog' : 'selectedRange'}`,
      )}
      leading={<SlotBadge slot={device.slot} />}
      trailing={formatTimeRange(range)}
    >
      <MetricGrid>
        {figures.statistics.map(figure => (
          <MetricRow
            key={figure.label}
            {...figure}
            accent={getSlotColorRole(device.slot)}
          />
        ))}
      </MetricGrid>
      {times ? (
        <TimesLayout>
          <MetricRow
            {...times.total}
            accent="danger"
            accessory={<Icon name="pen" size={12} color="textSecondary" />}
            accessibilityLabel={t('logDetail.statistics.editThreshold', {
              label: times.total.label,
              value: formatFigureValue(times.total),
            })}
            onPress={openEditor}
          />
          <MetricRow {...times.longestRun} accent="danger" />
        </TimesLayout>
      ) : (
        <Row
          title={t('logDetail.statistics.setThreshold')}
          subtitle={t('logDetail.statistics.timeOverThreshold')}
          icon="plus"
          onPress={openEditor}
        />
      )}
      {!thresholdTimes.isCurrent && thresholdTimes.progress !== null && (
        <Row
          subtitle={t('logDetail.statistics.measuring')}
          trailing={
            <PillButton
              label={t('common.cancel')}
              variant="outline"
              size="small"
              onPress={thresholdTimes.cancel}
            />
          }
        >
          <ProgressBar
            fraction={thresholdTimes.progress}
            accessibilityLabel={t('logDetail.statistics.measuring')}
          />
        </Row>
      )}
      <TaskErrorNotice
        task={statistics.errorCode ? statistics : thresholdTimes}
      />
      {figures.notes !== '' && (
        <AppText variant="caption" color="textSecondary" style={styles.notes}>
          {figures.notes}
        </AppText>
      )}
      <Dialog
        isVisible={isEditing}
        title={t('logDetail.threshold.title', { name: device.name })}
        message={t('logDetail.threshold.message')}
        isDismissedByScrim={false}
        onDismiss={closeEditor}
      >
        <ThresholdForm
          threshold={analysis.thresholds.find(
            ({ deviceId }) => deviceId === device.id,
          )}
          onSubmit={threshold => {
            analysis.setThreshold({ ...threshold, deviceId: device.id });
            closeEditor();
          }}
          onCancel={closeEditor}
        />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: 8, paddingBottom: 4 },
});
