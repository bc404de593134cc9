import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';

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
    <View style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 16,
  },
});
