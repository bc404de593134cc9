import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { PillSelector } from '../../components/PillSelector';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { nameSchema } from '../../core/forms/fieldSchemas';
import { WHOLE_PHOTO } from '../../core/plans/geometry';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { useDevices } from '../../hooks/useDevices';
import { SPACING } from '../../theme/metrics';
import { SLOTS, type Slot } from '../../types/device';
import { usePointActions } from './usePointActions';

/** Names and links the selected point. Its height is the same without one, so that the photo stays in place. */
export function PointPanel({ draft }: { draft: PlanDraft }): ReactElement {
  const { t } = useTranslation();
  const devices = useDevices();
  const actions = usePointActions(draft);
  const [isRenaming, setIsRenaming] = useState(false);
  const point = useStore(draft.store, ({ plan, selectedPointId }) =>
    plan.points.find(({ id }) => id === selectedPointId),
  );

  if (!point) {
    return (
      <Card style={styles.panel}>
        <Row
          isPlaceholder
          icon="map-pin"
          title={t('plans.point.noSelection')}
        />
        <PillButton
          label={t('plans.point.add')}
          icon="plus"
          variant="secondary"
          size="small"
          onPress={() => actions.addPoint(WHOLE_PHOTO.center)}
        />
      </Card>
    );
  }

  const { id, label } = point;
  const slotOptions = SLOTS.map(slot => ({
    value: slot,
    label: '',
    leading: <SlotBadge slot={slot} size={22} />,
    accessibilityLabel: t('plans.point.slotWithDevice', {
      slot,
      name:
        devices.find(device => device.slot === slot)?.name ??
        t('plans.point.emptySlot'),
    }),
  }));
  return (
    <Card style={styles.panel}>
      <Row
        subtitle={t('plans.point.name')}
        accessibilityLabel={t('plans.point.renameLabel', { label })}
        value={<Icon name="pen" size={14} color="textSecondary" />}
        onPress={() => setIsRenaming(true)}
        trailing={
          <IconButton
            icon="trash"
            variant="plain"
            accessibilityLabel={t('plans.point.deleteLabel', { label })}
            onPress={() => actions.deletePoint(id)}
          />
        }
      >
        <AppText variant="label" numberOfLines={1}>
          {label}
        </AppText>
      </Row>
      <PillSelector<Slot | null>
        accessibilityLabel={t('plans.point.slot')}
        options={[
          ...slotOptions,
          { value: null, label: t('plans.point.noSlot') },
        ]}
        value={point.deviceSlot}
        onChange={deviceSlot => draft.updatePoint(id, { deviceSlot })}
      />
      <TextPromptDialog
        isVisible={isRenaming}
        title={t('plans.point.name')}
        label={t('common.name')}
        initialText={label}
        schema={nameSchema}
        submitLabel={t('common.done')}
        onCancel={() => setIsRenaming(false)}
        onSubmit={newLabel => {
          setIsRenaming(false);
          draft.updatePoint(id, { label: newLabel });
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { marginBottom: SPACING.rowGap } });
