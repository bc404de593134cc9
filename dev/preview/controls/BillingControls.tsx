import type { ReactElement } from 'react';
import { PAID_OPTIONS } from '../../../src/types/entitlement';
import {
  PanelButtons,
  PanelSection,
  PanelSelect,
  PanelSlider,
  PanelToggle,
} from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

export function BillingControls({
  services: { billing },
}: ControlsProps): ReactElement {
  const purchases = billing.listPurchases();
  return (
    <PanelSection title="Store">
      {PAID_OPTIONS.map(option => (
        <PanelToggle
          key={option}
          label={`Owns ${option}`}
          value={purchases.some(({ key, active }) => key === option && active)}
          onChange={isOwned =>
            isOwned ? billing.grantOption(option) : billing.revokeOption(option)
          }
        />
      ))}
      <PanelSelect
        label="Next purchase"
        options={['purchased', 'pending', 'canceled'] as const}
        value={billing.purchaseOutcome}
        onChange={outcome => (billing.purchaseOutcome = outcome)}
      />
      <PanelSlider
        label="Store delay"
        min={0}
        max={10}
        unit="s"
        value={billing.delayMs / 1000}
        onChange={delayS => (billing.delayMs = delayS * 1000)}
      />
      <PanelToggle
        label="Store error"
        value={billing.isUnreachable}
        onChange={isUnreachable => (billing.isUnreachable = isUnreachable)}
      />
      <PanelButtons
        actions={{
          'Expire subscriptions': () => billing.expireSubscriptions(),
        }}
      />
    </PanelSection>
  );
}
