import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { LiveChart } from '../../components/chart/LiveChart';
import { ForceValue } from '../../components/ForceValue';
import { LoadingView } from '../../components/LoadingView';
import { MetricGrid, MetricRow } from '../../components/MetricRow';
import { Screen } from '../../components/Screen';
import { SlotBadge } from '../../components/SlotBadge';
import { getTargetBand } from '../../core/proofTests/criteria';
import { getMaximumLines } from '../../core/proofTests/proofTexts';
import { useDevice } from '../../hooks/useDevices';
import { useDeviceSnapshot } from '../../hooks/useDeviceSnapshot';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { Device } from '../../types/device';
import type { ProofTest } from '../../types/proofTest';
import { ForceReadout } from '../dashboard/ForceReadout';
import { StatusLine } from '../dashboard/StatusLine';
import { FinishButton } from './FinishButton';
import { HoldCard } from './HoldCard';

/** Leaving the screen does not stop the test. */
export function RunningTestView({ test }: { test: ProofTest }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice(test.deviceId);
  useKeepAwake();
  return (
    <Screen
      title={test.item}
      titleLeading={<SlotBadge slot={test.device.slot} />}
      footer={<FinishButton testId={test.id} />}
    >
      {device ? (
        <LiveTest test={test} device={device} />
      ) : (
        <LoadingView label={t('proofTests.run.saving')} />
      )}
    </Screen>
  );
}

interface LiveTestProps {
  test: ProofTest;
  device: Device;
}

function LiveTest({ test, device }: LiveTestProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const snapshot = useDeviceSnapshot(device);
  const progress = useLiveStore(
    useRuntime().proofTests.store,
    state => state.progress[test.id],
  );
  const { criteria } = test;
  const color = getSlotColorRole(device.slot);
  return (
    <>
      <StatusLine {...snapshot} />
      <ForceReadout {...snapshot} />
      <HoldCard criteria={criteria} progress={progress} />
      <Card style={styles.chartCard}>
        <MetricGrid>
          <MetricRow
            label={t('proofTests.field.target')}
            value={<ForceValue forceKn={criteria.targetKn} unit={unit} />}
          />
          <MetricRow
            label={t('proofTests.field.peak')}
            accent={color}
            value={
              <ForceValue
                forceKn={progress?.peakKn ?? null}
                unit={unit}
                isLowerBound={progress?.hasOverloaded}
              />
            }
          />
        </MetricGrid>
        <LiveChart
          value={snapshot.value}
          color={colors[color]}
          thresholds={getMaximumLines(test, unit)}
          targetBand={getTargetBand(criteria)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { flexGrow: 1 },
});
