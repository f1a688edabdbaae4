import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { WHITE } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes } from '../../theme/tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a full-height touch target, which the native Switch lacks on both platforms. */
export function Toggle({ accessibilityLabel, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
    padding: TRACK_PADDING,
    width: TRACK_WIDTH,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    backgroundColor: WHITE,
    borderRadius: radius.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
