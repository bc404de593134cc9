import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../components/EmptyView';

interface ErrorViewProps {
  onRetry(): void;
  onBack?(): void;
}

export function ErrorView({ onRetry, onBack }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="triangle-exclamation"
      title={t('common.screenError.title')}
      message={t('common.screenError.message')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
      secondaryAction={onBack && { label: t('common.back'), onPress: onBack }}
    />
  );
}
