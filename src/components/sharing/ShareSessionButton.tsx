import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSessionName } from '../../domain/session';
import type { Session } from '../../types/entities';
import { Button } from '../common/Button';
import type { ButtonVariant } from '../common/buttonVariants';
import { IconButton } from '../common/IconButton';

interface ShareSessionButtonProps {
  session: Session;
  onPress: () => void;
  /** Renders a labelled button of this variant instead of an icon. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function ShareSessionButton({
  session,
  onPress,
  variant,
  isDisabled,
}: ShareSessionButtonProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = {
    icon: 'share-social-outline',
    accessibilityLabel: t('sharing.named', { name: formatSessionName(session) }),
    isDisabled,
    onPress,
  } as const;
  if (variant === undefined) return <IconButton {...buttonProps} />;
  return <Button {...buttonProps} label={t('actions.share')} variant={variant} />;
}
