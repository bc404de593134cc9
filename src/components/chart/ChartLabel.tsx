import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { FONTS } from '../../theme/typography';

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: string;
  /** Keeps the text readable on top of a line. */
  outlineColor?: string;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor,
  color,
  outlineColor,
  children,
}: ChartLabelProps): ReactElement {
  const textProps = {
    x,
    y,
    textAnchor: anchor,
    fontFamily: FONTS.regular,
    fontSize: 12,
  };
  return (
    <>
      {outlineColor && (
        <Text
          {...textProps}
          stroke={outlineColor}
          strokeWidth={4}
          strokeLinejoin="round"
        >
          {children}
        </Text>
      )}
      <Text {...textProps} fill={color}>
        {children}
      </Text>
    </>
  );
}
