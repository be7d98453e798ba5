import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CarTopView } from '@/components/ui/car-top-view';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { GUTTER_WIDTH } from './block-metrics';
import type { BlockView } from './describe-block';

interface BlockGutterProps {
  position: number;
  mark: BlockView['mark'];
}

/** The block's number, on red if it is at fault, or the car if it is running. */
export function BlockGutter({ position, mark }: BlockGutterProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: GUTTER_WIDTH }}>
      {mark === 'active' && (
        <View style={{ transform: [{ rotate: '90deg' }] }}>
          <CarTopView size={36} />
        </View>
      )}
      {(mark === 'invalid' || mark === 'error') && (
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-destructive px-1">
          <Text
            variant="caption"
            maxFontSizeMultiplier={1}
            className="font-extrabold text-destructive-foreground"
          >
            {`${position}!`}
          </Text>
        </View>
      )}
      {mark === undefined && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="font-extrabold text-[15px]"
        >
          {position}
        </Text>
      )}
    </View>
  );
}
