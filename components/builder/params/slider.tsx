import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createPointGesture } from './create-point-gesture';

const THUMB_SIZE = 36;

interface SliderProps {
  min: number;
  max: number;
  value: number;
  /** The value is neither rounded nor clamped. */
  onChange: (value: number) => void;
}

/** Hidden from screen readers, which use the steppers and presets beside it. */
export function Slider({ min, max, value, onChange }: SliderProps): ReactElement {
  const [travel, setTravel] = useState(0);
  const thumbLeft = ((value - min) / (max - min)) * travel;
  const gesture = createPointGesture('slider', ({ x }) =>
    onChange(min + ((x - THUMB_SIZE / 2) / travel) * (max - min)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="slider"
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-12 justify-center"
      >
        <View className="h-3.5 rounded-full bg-border">
          <View
            className="h-3.5 rounded-full bg-primary"
            style={{ width: thumbLeft + THUMB_SIZE / 2 }}
          />
        </View>
        <View
          className="absolute rounded-full border-4 border-primary-edge bg-white"
          style={{ left: thumbLeft, width: THUMB_SIZE, height: THUMB_SIZE }}
        />
      </View>
    </GestureDetector>
  );
}
