import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

interface AddSessionChoicesProps {
  onAddTemplate: () => void;
  onAddOneOff: () => void;
}

export function AddSessionChoices(props: AddSessionChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('today.addToSchedule')} icon="repeat" onPress={props.onAddTemplate} />
      <Button
        label={t('today.addOneOff')}
        icon="add"
        variant="secondary"
        onPress={props.onAddOneOff}
      />
    </>
  );
}
