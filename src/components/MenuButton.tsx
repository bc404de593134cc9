import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** Of the sheet. */
  title: string;
  actions: readonly SheetAction[];
  accessibilityLabel: string;
  /** `plain` is for use inside a row or a card's title strip. */
  variant?: 'round' | 'plain';
}

/** An ellipsis button with the sheet that it opens. */
export function MenuButton({
  accessibilityLabel,
  variant = 'round',
  ...sheetProps
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={variant === 'plain' ? 'ellipsis-vertical' : 'ellipsis'}
        variant={variant}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        {...sheetProps}
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
