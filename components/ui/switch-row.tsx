import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { mergeClassNames } from './merge-class-names';

const THUMB_TRAVEL = 22;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={mergeClassNames(
        'w-[58px] items-start rounded-full p-1',
        isOn ? 'bg-control' : 'bg-tire',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-7 w-7 items-center justify-center rounded-full bg-white">
          {isOn && <Icon icon={Check} color="ink" size={16} />}
        </View>
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}
