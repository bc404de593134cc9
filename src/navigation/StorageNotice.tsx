import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../components/Notice';
import { useRuntime } from '../hooks/useRuntime';

/** Reports stored records that were damaged, unreadable or not saved. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const problems = useStore(records.store, state => state.problems);
  if (problems.length === 0) {
    return null;
  }
  const kinds = [...new Set(problems.map(problem => problem.kind))];
  return (
    <Notice
      icon="hard-drive"
      message={kinds.map(kind => t(`common.storageProblem.${kind}`)).join(' ')}
      action={{
        label: t('common.dismiss'),
        onPress: () => records.dismissProblems(),
      }}
    />
  );
}
