import { translate } from '../../i18n';
import type { Calculation } from '../../types/calculation';
import { isVerticalLoad } from './operations';

/** `1 + 2 + 3`, `2 − 1` or `Average of 1, 2`. */
export function formatFormula(calculation: Calculation): string {
  const { op, deviceSlots } = calculation;
  switch (op) {
    case 'sum': {
      const formula = deviceSlots.join(' + ');
      return isVerticalLoad(calculation)
        ? translate('calculations.verticalLoad', { formula })
        : formula;
    }
    case 'difference':
      return deviceSlots.join(' − ');
    default:
      return translate(`calculations.formulas.${op}`, {
        slots: deviceSlots.join(', '),
      });
  }
}
