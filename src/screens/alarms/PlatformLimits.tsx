import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useRuntime } from '../../hooks/useRuntime';

const LIMITS = {
  android: [
    { icon: 'volume-high', text: 'android.volume' },
    { icon: 'bell', text: 'android.service' },
    { icon: 'battery-half', text: 'android.vendors' },
  ],
  ios: [
    { icon: 'volume-xmark', text: 'ios.muted' },
    { icon: 'bluetooth-b', text: 'ios.transports' },
    { icon: 'circle-pause', text: 'ios.stopped' },
  ],
} as const;

export function PlatformLimits(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime().services;
  return (
    <Card title={t('alarms.readiness.limitsTitle')}>
      {LIMITS[platform].map(({ icon, text }) => (
        <Row key={text} icon={icon} iconColor="textSecondary">
          <AppText>{t(`alarms.readiness.limits.${text}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}
