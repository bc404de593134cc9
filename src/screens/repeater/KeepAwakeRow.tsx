import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../components/Toggle';
import { useRepeaterState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';

export function KeepAwakeRow(): ReactElement {
  const { t } = useTranslation();
  const { repeater } = useRuntime();
  const { preferences } = useRepeaterState();
  return (
    <ToggleRow
      icon="lightbulb"
      title={t('repeater.keepAwake')}
      subtitle={t('repeater.keepAwakeHint')}
      value={preferences.isKeepAwakeOn}
      onChange={isKeepAwakeOn => repeater.savePreferences({ isKeepAwakeOn })}
    />
  );
}
