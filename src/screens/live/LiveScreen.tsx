import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { useContentSize } from '../../hooks/useContentSize';
import { useDevices } from '../../hooks/useDevices';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { TabParamList } from '../../types/navigation';
import { CalculationsSection } from '../calculations/CalculationsSection';
import { PlansSection } from '../plans/PlansSection';
import { MultiplexSection } from './MultiplexSection';
import { RecordAllButton } from './RecordAllButton';
import { UnitButton } from './UnitButton';

/** On a narrower screen the three pills fit one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 370;

const SECTIONS = [
  { value: 'multiplex', icon: 'table-cells-large' },
  { value: 'plans', icon: 'map-pin' },
  { value: 'calculations', icon: 'calculator' },
] as const;

export function LiveScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Live'>): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'multiplex';
  const hasIcons = useContentSize().width >= MIN_WIDTH_FOR_ICONS;
  const hasDevices = useDevices().length > 0;
  useKeepAwake(hasDevices);
  return (
    <Screen
      title={t('live.title')}
      actions={
        <>
          <UnitButton />
          {hasDevices && <RecordAllButton />}
        </>
      }
    >
      <PillSelector
        accessibilityLabel={t('live.sections.label')}
        options={SECTIONS.map(({ value, icon }) => ({
          value,
          icon: hasIcons ? icon : undefined,
          label: t(`live.sections.${value}`),
        }))}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {section === 'multiplex' && <MultiplexSection />}
      {section === 'plans' && <PlansSection />}
      {section === 'calculations' && <CalculationsSection />}
    </Screen>
  );
}
