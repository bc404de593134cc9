import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';

/** A caption between the controls of a card, aligned with its title. */
export function CardNote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 8 } });
