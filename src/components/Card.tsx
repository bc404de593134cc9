import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface CardProps {
  /** Without it, the card has no title strip. */
  title?: string;
  /** Before the title, such as a SlotBadge. */
  leading?: ReactNode;
  /** Directly after the title, such as a SimBadge. */
  badge?: ReactNode;
  /** At the end of the title strip. A string is shown as a caption. */
  trailing?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  leading,
  badge,
  trailing,
  children,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.strip}>
          {leading}
          <View style={styles.titleGroup}>
            <AppText
              role="heading"
              variant="subheader"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {badge}
          </View>
          {typeof trailing === 'string' ? (
            <AppText variant="caption" color="textSecondary">
              {trailing}
            </AppText>
          ) : (
            trailing
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.rowGap,
    padding: SPACING.rowGap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    marginVertical: -6,
    paddingHorizontal: 8,
  },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 6,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
}));
