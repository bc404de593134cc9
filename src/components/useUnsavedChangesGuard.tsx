import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call it after a save or delete, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const discardChanges = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: (
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
        confirmLabel={t('common.unsavedChanges.discard')}
        cancelLabel={t('common.unsavedChanges.keepEditing')}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
