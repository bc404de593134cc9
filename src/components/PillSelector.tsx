import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown before the label, such as a SlotBadge. */
  leading?: ReactNode;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface PillSelectorProps<Value> {
  options: readonly PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel: string;
}

/** One choice out of a few. The pills fill the width, and wrap when they do not fit. */
export function PillSelector<Value extends string | number | boolean | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: PillSelectorProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.group}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            {option.leading}
            {option.icon && <Icon name={option.icon} size={13} color={color} />}
            {option.label !== '' && (
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.rowGap },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
  },
  selected: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  label: { flexShrink: 1, fontSize: 13 },
}));
