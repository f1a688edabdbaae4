import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { Footer } from './Footer';

export interface ScreenProps extends PropsWithChildren {
  /** The tab bar applies the bottom inset itself. */
  hasTabBar?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** Owns the safe-area insets and keyboard avoidance. Edge-to-edge Android needs the latter too. */
export function Screen({ hasTabBar, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };
  return (
    <View style={[styles.screen, padding]}>
      <KeyboardAvoidingView behavior="padding" enabled={!hasTabBar} style={styles.content}>
        <View style={styles.content}>{children}</View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { flex: 1 },
}));
