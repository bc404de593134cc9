import { useRef, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  Platform,
  Pressable,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconLabel } from './IconLabel';

/** The `numeric` keypad of iOS has no minus sign. */
const SIGNED_DECIMAL_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TextFieldProps<Fields extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'style'
> {
  control: Control<Fields, unknown, Output>;
  /** A field whose form value is a string. */
  name: FieldPath<Fields>;
  label: string;
  /** Shown after the text. */
  unit?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField<Fields extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  hint,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Fields, Output>): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.inputLine}>
          <TextInput
            ref={input => {
              inputRef.current = input;
              field.ref(input);
            }}
            aria-label={label}
            accessibilityHint={errorMessage ?? unit}
            returnKeyType={inputProps.multiline ? 'default' : 'done'}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            {...inputProps}
            value={field.value}
            onChangeText={text => {
              field.onChange(text);
              onChangeText?.(text);
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              field.onBlur();
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
          />
          {unit !== undefined && (
            <AppText color="textSecondary">{unit}</AppText>
          )}
        </View>
      </Pressable>
      {errorMessage !== undefined ? (
        <View role="alert" aria-live="polite" style={styles.note}>
          <IconLabel
            icon="circle-exclamation"
            label={errorMessage}
            color="danger"
          />
        </View>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

/** Its form value stays text; the form's schema parses it. */
export function NumberField<Fields extends FieldValues, Output>(
  props: TextFieldProps<Fields, Output>,
): ReactElement {
  return (
    <TextField
      keyboardType={SIGNED_DECIMAL_KEYPAD}
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 4 },
  box: {
    paddingTop: 7,
    paddingBottom: 3,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.row,
    backgroundColor: colors.elevated,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  inputLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 30,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
    includeFontPadding: false,
  },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  note: { paddingHorizontal: 12 },
}));
