import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { isAlarmActive } from '../core/alarms/alarmStatus';
import { useIsKeyboardVisible } from '../hooks/useKeyboard';
import { useRuntime } from '../hooks/useRuntime';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Devices: 'link',
  Live: 'gauge-high',
  Alarms: 'bell',
  Logs: 'chart-line',
  More: 'ellipsis',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  // An acknowledged alarm has no banner, though its force can still be past the limit.
  const hasActiveAlarm = useStore(useRuntime().alarms.store, ({ ruleStates }) =>
    Object.values(ruleStates).some(isAlarmActive),
  );
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const hasBadge = name === 'Alarms' && hasActiveAlarm;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            accessibilityHint={hasBadge ? t('common.alarmActive') : undefined}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.capsule, isSelected && styles.selectedCapsule]}
            >
              <Icon
                name={TAB_ICONS[name]}
                size={17}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
              {hasBadge && (
                <View style={styles.badge}>
                  <Icon name="triangle-exclamation" size={13} color="danger" />
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  capsule: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: { position: 'absolute', top: 0, right: 6 },
  selectedCapsule: { backgroundColor: colors.accentTint },
}));
