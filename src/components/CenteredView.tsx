import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A column in the center of the free space. */
export function CenteredView({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.container}>{children}</View>;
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
