import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { Row, type RowProps } from './Row';

interface PickerRowProps<Value> extends Pick<
  RowProps,
  'subtitle' | 'icon' | 'leading'
> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that opens the platform's picker: a wheel in a sheet on iOS, and a drop-down elsewhere. */
export function PickerRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(option => option.value === value)?.label;

  const selectedValue = (
    <View style={styles.value}>
      <AppText variant="label" color="accent" style={styles.valueLabel}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={11} color="textSecondary" />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={rowProps.title}
      mode="dropdown"
      selectedValue={String(value)}
      onValueChange={(_value, index) => onChange(options[index].value)}
      itemStyle={styles.item}
      style={!hasWheel && styles.dropDown}
    >
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          value={String(option.value)}
          label={option.label}
          color={colors.text}
          style={styles.item}
        />
      ))}
    </Picker>
  );

  if (!hasWheel) {
    return (
      <View>
        <View aria-hidden>
          <Row {...rowProps} value={selectedValue} />
        </View>
        {picker}
      </View>
    );
  }
  return (
    <>
      <Row
        {...rowProps}
        value={selectedValue}
        accessibilityLabel={`${rowProps.title}, ${selectedLabel}`}
        onPress={() => setIsWheelOpen(true)}
      />
      <Dialog
        isVisible={isWheelOpen}
        title={rowProps.title}
        position="bottom"
        onDismiss={() => setIsWheelOpen(false)}
      >
        {picker}
        <PillButton
          label={t('common.done')}
          onPress={() => setIsWheelOpen(false)}
        />
      </Dialog>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '55%',
  },
  valueLabel: { flexShrink: 1, textAlign: 'right' },
  item: {
    color: colors.text,
    backgroundColor: colors.surface,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  // Covers the row and takes its taps. TalkBack skips a view whose opacity is 0.
  dropDown: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: colors.text,
    backgroundColor: colors.surface,
    fontFamily: FONTS.regular,
  },
}));
