import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling content with the screen gutter. */
export function ScrollArea({ contentContainerStyle, ...props }: ScrollAreaProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollStyles.content, contentContainerStyle]}
      {...props}
    />
  );
}

export const scrollStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
