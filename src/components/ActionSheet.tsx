import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';
import { Row } from './Row';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the chosen action's `onPress`. */
  onDismiss(): void;
}

export function ActionSheet({
  actions,
  ...dialogProps
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} position="bottom">
      <View style={styles.actions}>
        {actions.map(action => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            iconColor={action.isDestructive ? 'danger' : 'accent'}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            onPress={() => {
              dialogProps.onDismiss();
              action.onPress();
            }}
          />
        ))}
      </View>
      <PillButton
        label={t('common.cancel')}
        variant="outline"
        onPress={dialogProps.onDismiss}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.rowGap },
});
