import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { formatFormula } from '../../core/calculations/formatFormula';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalculations } from '../../hooks/useCalculations';
import { LiveResultRow } from './LiveResultRow';

export function PinnedCalculations(): ReactElement | null {
  const navigation = useAppNavigation();
  const pinnedCalculations = useCalculations().filter(
    calculation => calculation.isPinned,
  );
  if (pinnedCalculations.length === 0) {
    return null;
  }
  return (
    <Card>
      {pinnedCalculations.map(calculation => (
        <LiveResultRow
          key={calculation.id}
          calculation={calculation}
          title={calculation.name}
          subtitle={formatFormula(calculation)}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Live',
              params: { section: 'calculations' },
            })
          }
        />
      ))}
    </Card>
  );
}
