import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSessionName } from '../../domain/session';
import type { Session } from '../../types/entities';
import { IconButton } from '../common/IconButton';

interface ShareSessionButtonProps {
  session: Session;
  onPress: () => void;
}

export function ShareSessionButton({ session, onPress }: ShareSessionButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('sharing.named', { name: formatSessionName(session) });
  return <IconButton icon="share-social-outline" accessibilityLabel={label} onPress={onPress} />;
}
