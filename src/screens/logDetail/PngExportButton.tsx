import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../components/chart/useLayoutSize';
import { Dialog } from '../../components/Dialog';
import { DialogButtons } from '../../components/DialogButtons';
import { PillButton } from '../../components/PillButton';
import { getErrorCode } from '../../core/logs/FileTaskError';
import { isSimulatedSession } from '../../core/logs/sessions';
import { useContentSize } from '../../hooks/useContentSize';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/useTheme';
import type { TaskOptions } from '../../types/analysis';
import type { ChartMark } from '../../types/chart';
import type { LogSession } from '../../types/log';
import { PNG_WIDTH, PngSheet } from './PngSheet';
import { TaskErrorNotice } from './TaskErrorNotice';
import type { LogAnalysis } from './useLogAnalysis';
import { useLogTask } from './useLogTask';

interface PngExportProps {
  session: LogSession;
  analysis: LogAnalysis;
  marks: readonly ChartMark[];
}

const PIXELS_PER_POINT = 2;
const BYTES_PER_PIXEL = 4;
/** The gutter, the dialog's padding and its border. */
const HORIZONTAL_INSET = 2 * SPACING.gutter + 1;

/** Shows the picture before sharing it, because iOS captures only a visible view reliably. */
export function PngExportButton(props: PngExportProps): ReactElement {
  const { t } = useTranslation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const closePreview = (): void => setIsPreviewing(false);
  return (
    <>
      <PillButton
        label={t('logDetail.png.export')}
        icon="image"
        variant="secondary"
        onPress={() => setIsPreviewing(true)}
      />
      <Dialog
        isVisible={isPreviewing}
        title={t('logDetail.png.export')}
        onDismiss={closePreview}
      >
        <PngPreview {...props} onClose={closePreview} />
      </Dialog>
    </>
  );
}

function PngPreview({
  onClose,
  ...sheetProps
}: PngExportProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { exporter, services, toasts } = useRuntime();
  const { session, analysis } = sheetProps;
  const { log, range, statistics, thresholdTimes } = analysis;
  const sheetRef = useRef<View>(null);
  const { height, onLayout } = useLayoutSize();
  const scale = (useContentSize().width - 2 * HORIZONTAL_INSET) / PNG_WIDTH;
  const [isSharing, setIsSharing] = useState(false);
  const chart = useLogTask(
    useCallback(
      (options: TaskOptions) => log.readChart(range, PNG_WIDTH, options),
      [log, range],
    ),
  );
  const failedTask = [chart, statistics].find(task => task.errorCode !== null);
  const isReady =
    height > 0 &&
    chart.isCurrent &&
    statistics.isCurrent &&
    (thresholdTimes.isCurrent || thresholdTimes.errorCode !== null);

  const sharePng = async (view: View): Promise<void> => {
    const widthPx = PNG_WIDTH * PIXELS_PER_POINT;
    const heightPx = Math.round(height * PIXELS_PER_POINT);
    setIsSharing(true);
    try {
      const file = await exporter.createFile(
        {
          title: session.name,
          timeMs: range.startMs,
          isSimulated: isSimulatedSession(session),
          format: 'png',
          byteLength: widthPx * heightPx * BYTES_PER_PIXEL,
        },
        destinationPath =>
          services.viewCapturer.capturePng({
            view,
            widthPx,
            heightPx,
            destinationPath,
          }),
      );
      onClose();
      await exporter.shareFile(file);
    } catch (error) {
      setIsSharing(false);
      toasts.emit({
        tone: 'danger',
        title: t('logDetail.png.failed'),
        body: t(`logs.error.${getErrorCode(error)}`),
      });
    }
  };

  return (
    <>
      {/* The picture goes into reports and onto paper, so it is light in either theme. */}
      <ThemeContext value={THEMES.light}>
        <View style={[styles.thumbnail, { height: height * scale }]}>
          <View style={[styles.scaler, { transform: [{ scale }] }]}>
            <View
              ref={sheetRef}
              testID="png-sheet"
              collapsable={false}
              onLayout={onLayout}
              style={styles.sheet}
            >
              <PngSheet {...sheetProps} data={chart.value} />
            </View>
          </View>
        </View>
      </ThemeContext>
      {failedTask && <TaskErrorNotice task={failedTask} />}
      <DialogButtons
        confirmLabel={t('logDetail.png.share')}
        isLoading={isSharing || (!isReady && !failedTask)}
        isDisabled={!isReady}
        onConfirm={() => sheetRef.current && void sharePng(sheetRef.current)}
        onCancel={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: 6 },
  // The captured view itself has no transform, so it is drawn at its full size.
  scaler: {
    position: 'absolute',
    width: PNG_WIDTH,
    transformOrigin: 'top left',
  },
  sheet: { backgroundColor: THEMES.light.colors.surface },
});
