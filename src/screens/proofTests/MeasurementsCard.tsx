import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ForceValue } from '../../components/ForceValue';
import { MetricGrid, MetricRow } from '../../components/MetricRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { formatMeasuredDuration } from '../../core/format/durations';
import { formatDrop } from '../../core/proofTests/proofTexts';
import { NO_VALUE } from '../../core/units/force';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import type { ProofTest } from '../../types/proofTest';
import { useLogSession } from '../logs/useLogSession';
import { TestChart } from './TestChart';

export function MeasurementsCard({ test }: { test: ProofTest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unit = useSetting('unit');
  const session = useLogSession(test.id);
  const { hold, peakKn, lowestKn, hasOverloaded } = test.measurements;
  const accent = getSlotColorRole(test.device.slot);
  return (
    <Card>
      <MetricGrid>
        <MetricRow
          label={t('proofTests.field.hold')}
          accent={accent}
          {...(hold
            ? formatMeasuredDuration(hold.durationMs)
            : { value: NO_VALUE })}
        />
        <MetricRow
          label={t('proofTests.field.peak')}
          accent={accent}
          value={
            <ForceValue
              forceKn={peakKn}
              unit={unit}
              isLowerBound={hasOverloaded}
            />
          }
        />
        <MetricRow
          label={t('proofTests.field.drop')}
          accent={accent}
          value={formatDrop(test)}
        />
        <MetricRow
          label={t('proofTests.field.lowest')}
          accent={accent}
          value={<ForceValue forceKn={lowestKn} unit={unit} />}
        />
      </MetricGrid>
      {session ? (
        <>
          <TestChart test={test} />
          <Row
            icon="chart-line"
            title={t('proofTests.result.openLog')}
            hasChevron
            onPress={() =>
              navigation.navigate('LogDetail', { sessionId: test.id })
            }
          />
        </>
      ) : (
        <Notice tone="info" message={t('proofTests.result.logDeleted')} />
      )}
    </Card>
  );
}
