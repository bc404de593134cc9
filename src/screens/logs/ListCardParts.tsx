import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

// Separate list items that together look like one Card.

interface ListCardTopProps {
  title: string;
  trailing?: string;
}

export function ListCardTop({
  title,
  trailing,
}: ListCardTopProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.part, styles.top]}>
      <AppText role="heading" variant="subheader">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {trailing}
      </AppText>
    </View>
  );
}

interface ListCardRowProps {
  isLast: boolean;
  children: ReactNode;
}

export function ListCardRow({
  isLast,
  children,
}: ListCardRowProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.part, isLast && styles.bottom]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  part: {
    paddingHorizontal: SPACING.rowGap,
    paddingBottom: SPACING.rowGap,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 13,
    paddingBottom: 13,
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  bottom: {
    marginBottom: SPACING.cardGap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
