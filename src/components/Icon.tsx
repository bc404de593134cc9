import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { memo, type ReactElement } from 'react';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export type IconName = FontAwesome6SolidIconName | 'bluetooth-b';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: screen readers skip it, so the text beside it must carry the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 16,
  color = 'text',
}: IconProps): ReactElement {
  const glyphProps = {
    size,
    color: useTheme().colors[color],
    'aria-hidden': true,
  };
  return name === 'bluetooth-b' ? (
    <FontAwesome6 name={name} iconStyle="brand" {...glyphProps} />
  ) : (
    <FontAwesome6 name={name} iconStyle="solid" {...glyphProps} />
  );
});
