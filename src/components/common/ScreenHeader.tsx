import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <Touchable aria-label={t('actions.back')} onPress={onBack} style={styles.backButton}>
          <Icon name="chevron-back" size={26} />
        </Touchable>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textSecondary" isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

/** A text action whose label, not its touch target, aligns with the screen gutter. */
export function HeaderTextButton(
  props: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>,
): ReactElement {
  return <Button {...props} size="pill" style={styles.textButton} />;
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  backButton: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: -spacing.md,
    marginRight: -spacing.sm,
    width: sizes.touchTarget,
  },
  titles: { flex: 1 },
  textButton: { marginRight: -spacing.md, paddingHorizontal: spacing.md },
});
