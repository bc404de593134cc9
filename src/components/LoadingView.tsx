import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { CenteredView } from './CenteredView';

interface LoadingViewProps {
  label: string;
  children?: ReactNode;
}

export function LoadingView({
  label,
  children,
}: LoadingViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <CenteredView>
      <ActivityIndicator color={colors.accent} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
      {children}
    </CenteredView>
  );
}
