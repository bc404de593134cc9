import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CenteredView } from './CenteredView';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { PillButton } from './PillButton';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  secondaryAction?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** An empty, failed or locked state with its next step. It centers itself in the free space. */
export function EmptyView({
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <CenteredView>
      <IconCircle icon={icon} size={88} />
      <View style={styles.texts}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && <PillButton {...action} style={styles.button} />}
      {secondaryAction && (
        <PillButton {...secondaryAction} variant="link" size="small" />
      )}
    </CenteredView>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, maxWidth: '100%' },
  button: { paddingHorizontal: 28 },
});
