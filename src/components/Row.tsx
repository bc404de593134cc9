import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowProps {
  title?: string;
  titleColor?: ColorRole;
  /** Directly after the title, such as a SimBadge. */
  badge?: ReactNode;
  /** Under the title. A string is shown as a caption. */
  subtitle?: ReactNode;
  /** The color of the accent bar. Without it, the row has none. */
  accent?: ColorRole;
  icon?: IconName;
  iconColor?: ColorRole;
  leading?: ReactNode;
  /** Outside the pressable area, so it can hold a control of its own. */
  trailing?: ReactNode;
  /** Inside the pressable area, at its end: a value, not a control. */
  value?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** A dashed outline in place of the fill, for a free slot or an empty list. */
  isPlaceholder?: boolean;
  onPress?(): void;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Under the subtitle. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inset row of a Card. */
export function Row({
  title,
  isPlaceholder,
  titleColor = isPlaceholder ? 'textSecondary' : 'text',
  badge,
  subtitle,
  accent,
  icon,
  iconColor = isPlaceholder ? 'textSecondary' : 'accent',
  leading,
  trailing,
  value,
  hasChevron,
  onPress,
  accessibilityLabel = title ?? '',
  children,
  style,
}: RowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {accent && (
        <View style={[styles.accentBar, { backgroundColor: colors[accent] }]} />
      )}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        {title !== undefined && (
          <View style={styles.titleLine}>
            <AppText
              variant={isPlaceholder ? 'body' : 'label'}
              color={titleColor}
              style={styles.title}
            >
              {title}
            </AppText>
            {badge}
          </View>
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        {children}
      </View>
      {typeof value === 'string' ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
      {hasChevron && (
        <Icon name="chevron-right" size={12} color="textSecondary" />
      )}
    </>
  );
  return (
    <View style={[styles.row, isPlaceholder && styles.placeholder, style]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={
            typeof subtitle === 'string' ? subtitle : undefined
          }
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
    backgroundColor: colors.elevated,
  },
  placeholder: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: 'transparent',
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: 12,
  },
  accentBar: { width: 3, height: 28, borderRadius: RADIUS.full },
  icon: { width: 22, alignItems: 'center' },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingRight: 12,
  },
}));
