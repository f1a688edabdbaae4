import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { SHEET_EXIT_MS } from './useSheetExit';

const ENTER_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_MS };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface BottomSheetProps extends PropsWithChildren {
  /** From `useSheetExit`. */
  isClosing: boolean;
  /** Called on a swipe down, a backdrop tap and Android back. The owner decides whether to close. */
  onDismiss: () => void;
  /** Part of the swipe area. */
  header?: ReactNode;
}

/** Open while mounted. Swap `children` to change step: iOS does not present a second sibling Modal. */
export function BottomSheet({
  isClosing,
  onDismiss,
  header,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(isClosing ? withTiming(0, EXIT_TIMING) : withTiming(1, ENTER_TIMING));
  }, [isClosing, progress]);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onDismiss();
      dragOffset.set(withTiming(0));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {/* On Android, gestures inside a Modal need their own root view. */}
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.root, isClosing && styles.inert]}
        >
          <Pressable
            role="button"
            aria-label={t('actions.dismiss')}
            onPress={onDismiss}
            style={[
              styles.dismissArea,
              { minHeight: Math.max(insets.top + spacing.lg, sizes.touchTarget) },
            ]}
          />
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <GestureDetector gesture={swipeGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                {header}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.outline,
    borderRadius: radius.pill,
    height: 5,
    marginVertical: spacing.md,
    width: 40,
  },
}));
