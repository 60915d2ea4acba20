import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ColorName } from './theme/colors';
import { ICON_STROKE_WIDTH } from './theme/metrics';
import { useColors } from './theme/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'accent',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} style={{ flexShrink: 0 }} />
  );
});
