import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createMascotSvg, type MascotExpression } from '@/lib/artwork/mascot';

interface MascotProps {
  size: number;
  expression?: MascotExpression;
}

export function Mascot({ size, expression }: MascotProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={createMascotSvg(expression)} width={size} height={size} />
    </View>
  );
}
