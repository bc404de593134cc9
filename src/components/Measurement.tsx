import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { AppText } from './AppText';

const SIZES = {
  small: { fontSize: 16, unitFontSize: 12 },
  medium: { fontSize: 20, unitFontSize: 12 },
  large: { fontSize: 28, unitFontSize: 13 },
  compactTile: { fontSize: 36, unitFontSize: 12 },
  tile: { fontSize: 46, unitFontSize: 13 },
  compactHero: { fontSize: 76, unitFontSize: 17 },
  hero: { fontSize: 112, unitFontSize: 20 },
} as const;

/** Upper bounds of a character's width, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.6;
const POINT_WIDTH_EM = 0.3;
const UNIT_GAP = 4;

export interface MeasurementProps {
  text: string;
  unit?: string;
  size?: keyof typeof SIZES;
  color?: ColorRole;
  /** The number shrinks to fit this width, and then ignores the system's text size. */
  maxWidth?: number;
  testID?: string;
}

/** A number in tabular figures, followed by its unit. */
export function Measurement({
  text,
  unit,
  size = 'medium',
  color = 'text',
  maxWidth,
  testID,
}: MeasurementProps): ReactElement {
  const { fontSize, unitFontSize } = SIZES[size];
  const unitWidth = unit
    ? unit.length * unitFontSize * DIGIT_WIDTH_EM + UNIT_GAP
    : 0;
  const fittedFontSize =
    maxWidth === undefined
      ? fontSize
      : Math.min(
          fontSize,
          Math.floor((maxWidth - unitWidth) / estimateWidthEm(text)),
        );
  const allowFontScaling = maxWidth === undefined;
  return (
    <View style={[styles.line, allowFontScaling && styles.wrapping]}>
      <AppText
        variant="measurement"
        color={color}
        allowFontScaling={allowFontScaling}
        testID={testID}
        style={{
          fontSize: fittedFontSize,
          lineHeight: Math.ceil(fontSize * 1.2),
        }}
      >
        {text}
      </AppText>
      {unit !== undefined && (
        <AppText
          variant="caption"
          color={color === 'onFill' ? color : 'textSecondary'}
          allowFontScaling={allowFontScaling}
          style={{
            fontSize: unitFontSize,
            lineHeight: Math.ceil(unitFontSize * 1.4),
          }}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

function estimateWidthEm(text: string): number {
  const digitCount = text.replace('.', '').length;
  return (
    digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * POINT_WIDTH_EM
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: UNIT_GAP },
  wrapping: { flexWrap: 'wrap' },
});
