import type { PropsWithChildren, ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { applyOpacity } from '../../theme/colorMath';
import { useWeekdayColors } from '../../theme/weekdayColors';
import type { Weekday } from '../../utils/dates';

const TRACK_OPACITY = 0.22;

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  thickness: number;
  weekday: Weekday;
  /** Values above 1 draw a full ring. */
  fraction: number;
}

export function ProgressRing({
  size,
  thickness,
  weekday,
  fraction,
  children,
}: ProgressRingProps): ReactElement {
  const { fill } = useWeekdayColors(weekday);
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={fraction * 100}
      tintColor={fill}
      backgroundColor={applyOpacity(fill, TRACK_OPACITY)}
      rotation={0}
      lineCap="round"
    >
      {() => <>{children}</>}
    </CircularProgress>
  );
}
