import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LINE_COUNT = 6;

/** Has the height of a one-line preview, so that the layout does not move when one replaces it. */
export function MessagePlaceholder({ hint }: { hint: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.preview, styles.placeholder]}>
      <AppText variant="small" color="textSecondary" isCentered>
        {hint}
      </AppText>
    </View>
  );
}

/** Shows `message` in a chat bubble. A long message starts collapsed. */
export function MessagePreview({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = message.split('\n');
  const isCollapsible = lines.length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;
  const hiddenLineCount = lines.length - COLLAPSED_LINE_COUNT;
  return (
    <View style={styles.preview}>
      <AppText variant="caption" color="textSecondary">
        {t('sharing.preview')}
      </AppText>
      <View style={styles.bubble}>
        <AppText testID="message-preview" color="onFill" style={styles.message}>
          {isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT).join('\n') : message}
        </AppText>
      </View>
      {isCollapsible && (
        <Button
          label={
            isExpanded ? t('sharing.collapse') : t('sharing.expand', { lines: hiddenLineCount })
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    backgroundColor: colors.inset,
    borderRadius: radius.control,
    gap: spacing.sm,
    padding: spacing.md,
  },
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.bubble,
    borderRadius: radius.card,
    borderTopRightRadius: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  placeholder: { justifyContent: 'center', minHeight: 86 },
  message: { fontSize: 13, lineHeight: 22 },
  toggle: { marginVertical: -spacing.sm },
}));
