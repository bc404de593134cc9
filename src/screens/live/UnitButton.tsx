import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { FORCE_UNITS } from '../../types/units';

/** Shows the display unit. A tap selects the next one. */
export function UnitButton(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const unit = useSetting('unit');
  const nextUnit =
    FORCE_UNITS[(FORCE_UNITS.indexOf(unit) + 1) % FORCE_UNITS.length];
  return (
    <PillButton
      label={unit}
      accessibilityLabel={t('live.changeUnit', { unit, nextUnit })}
      variant="outline"
      size="small"
      onPress={() => settings.updateSettings({ unit: nextUnit })}
    />
  );
}
