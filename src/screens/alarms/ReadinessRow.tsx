import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReadinessChecks } from './useReadinessChecks';

export function ReadinessRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useReadinessChecks().filter(check => check.fix).length;
  const title = t('alarms.readiness.title');
  const summary =
    count > 0
      ? t('alarms.readiness.problems', { count })
      : t('alarms.readiness.ready');
  return (
    <Row
      icon="list-check"
      title={title}
      subtitle={
        <IconLabel
          icon={count > 0 ? 'triangle-exclamation' : 'circle-check'}
          color={count > 0 ? 'warning' : 'accent'}
          label={summary}
        />
      }
      accessibilityLabel={`${title}, ${summary}`}
      hasChevron
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}
