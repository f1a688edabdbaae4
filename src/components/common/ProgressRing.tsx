import type { PropsWithChildren, ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useWeekdayColors } from '../../theme/weekdayColors';
import type { Weekday } from '../../utils/dates';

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
  const { fill, tint } = useWeekdayColors(weekday);
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={fraction * 100}
      tintColor={fill}
      backgroundColor={tint}
      rotation={0}
      lineCap="round"
    >
      {() => <>{children}</>}
    </CircularProgress>
  );
}
