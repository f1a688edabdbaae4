import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { damping: 16, mass: 0.7, stiffness: 320 };

/** Scales `children` down into position on mount. Reanimated skips it under Reduce Motion. */
export function StampEntrance({ children }: PropsWithChildren): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [1.7, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-18, 0])}deg` },
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
