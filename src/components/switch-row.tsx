import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { DURATIONS_MS } from '@/styles/tokens';
import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE_PT = 24;
const THUMB_TRAVEL_PT = 20;
const TRACK_PADDING_PT = 3;

/** The picture of a switch. The control that holds it takes the press and carries the role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: DURATIONS_MS.short }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={thumbPosition}>
        <View style={styles.thumb} />
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignItems: 'flex-start',
    width: THUMB_SIZE_PT + THUMB_TRAVEL_PT + 2 * TRACK_PADDING_PT,
    padding: TRACK_PADDING_PT,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.border,
  },
  activeTrack: { backgroundColor: theme.colors.accent },
  thumb: {
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.thumb,
  },
}));
