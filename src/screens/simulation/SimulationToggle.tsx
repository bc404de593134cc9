import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../components/Toggle';
import { useSetting } from '../../hooks/useSetting';
import { useSimulationSettings } from './useSimulationSettings';

export function SimulationToggle(): ReactElement {
  const { t } = useTranslation();
  const { changeSettings, dialog } = useSimulationSettings();
  return (
    <>
      <ToggleRow
        icon="wave-square"
        title={t('simulation.title')}
        subtitle={t('simulation.toggleHint')}
        value={useSetting('simulationOn')}
        onChange={simulationOn => changeSettings({ simulationOn })}
      />
      {dialog}
    </>
  );
}
