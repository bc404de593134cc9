import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SimBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { isSimulatedSession } from '../../core/logs/sessions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LogSession } from '../../types/log';
import { formatDeviceNames, formatLogTotals } from './logTexts';
import { RecordingControls } from './RecordingControls';
import { useLogProgress } from './useLogSession';

interface RecordingCardProps {
  session: LogSession;
}

export function RecordingCard({ session }: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const progress = useLogProgress(session.id);
  return (
    <Card>
      <Row
        title={t('logList.recording.title', {
          names: formatDeviceNames(session),
        })}
        accessibilityLabel={session.name}
        badge={isSimulatedSession(session) && <SimBadge />}
        subtitle={formatLogTotals(session, progress)}
        leading={<Icon name="circle" size={10} color="danger" />}
        hasChevron
        onPress={() =>
          navigation.navigate('LogDetail', { sessionId: session.id })
        }
      />
      <RecordingControls session={session} />
    </Card>
  );
}
