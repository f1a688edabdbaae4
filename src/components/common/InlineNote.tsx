import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  error: 'alert-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
} as const;

interface InlineNoteProps {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function InlineNote({
  message,
  tone = 'error',
  action,
  style,
}: InlineNoteProps): ReactElement {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(message);
  return (
    <View style={[styles.note, isError && styles.errorNote, style]}>
      <View style={styles.content}>
        <Icon name={ICON_BY_TONE[tone]} color={isError ? 'error' : 'accent'} />
        <AppText
          role={isError ? 'alert' : undefined}
          variant="small"
          isCompact
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="link" size="small" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radius.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  errorNote: { backgroundColor: colors.errorTint },
  content: {
    flexBasis: 200,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
}));
