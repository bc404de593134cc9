import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { LogTaskState } from './useLogTask';

interface TaskErrorNoticeProps {
  task: LogTaskState<unknown>;
}

/** Shows why a read failed or stopped, and offers to run it again. */
export function TaskErrorNotice({
  task: { errorCode, retry },
}: TaskErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    errorCode && (
      <Notice
        tone={errorCode === 'canceled' ? 'info' : 'danger'}
        message={t(`logs.error.${errorCode}`)}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    )
  );
}
