import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels instead of sharing the available width. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isInline,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isInline ? styles.inlineSegment : styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="smallBold"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.inset, borderRadius: radius.control, flexDirection: 'row' },
  segment: { minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  equalSegment: { flex: 1 },
  inlineSegment: { minWidth: 66 },
  thumb: {
    borderRadius: radius.control - TRACK_PADDING,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
