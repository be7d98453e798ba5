import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ColorToken } from '@/lib/theme/theme-colors';
import { useThemeColors } from './use-theme-colors';

export const ICON_STROKE_WIDTH = 2.4;

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 24,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Glyph color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />;
});
