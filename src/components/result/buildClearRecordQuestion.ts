import type { TFunction } from 'i18next';
import { formatSessionName } from '../../domain/session';
import type { Session } from '../../types/entities';
import type { ConfirmPanelProps } from '../common/ConfirmPanel';

export function buildClearRecordQuestion(
  t: TFunction,
  session: Session,
  onConfirm: () => void,
): Pick<ConfirmPanelProps, 'title' | 'body' | 'choices'> {
  return {
    title: t('result.clearTitle'),
    body: t('result.clearBody', { name: formatSessionName(session) }),
    choices: [{ label: t('result.clear'), onPress: onConfirm }],
  };
}
