import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/components/ui/text';

const FONT_SIZE = 14;
const LINE_HEIGHT = 24;
/** Every glyph of IBM Plex Mono is 0.6 em wide. */
const GLYPH_WIDTH_EM = 0.6;

export interface CodeMetrics {
  textStyle: { fontSize: number; lineHeight: number };
  characterWidth: number;
}

/**
 * Code text sets `allowFontScaling={false}` and takes the system font scale from here instead,
 * so that row heights and column widths are known exactly.
 */
export function useCodeMetrics(): CodeMetrics {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(() => {
    const fontSize = Math.round(FONT_SIZE * fontScale);
    return {
      textStyle: { fontSize, lineHeight: Math.round(LINE_HEIGHT * fontScale) },
      characterWidth: fontSize * GLYPH_WIDTH_EM,
    };
  }, [fontScale]);
}
