import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';

const TOPIC_ICONS = {
  privacy: 'shield-halved',
  cells: 'link',
  terms: 'file-contract',
  credits: 'heart',
} as const;

const TOPICS = Object.keys(TOPIC_ICONS) as (keyof typeof TOPIC_ICONS)[];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <Card
        title={t('about.appName')}
        trailing={t('about.version', { version })}
      >
        {TOPICS.map(topic => (
          <Row
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`about.topics.${topic}.title`)}
          >
            <AppText color="textSecondary">
              {t(`about.topics.${topic}.body`)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
