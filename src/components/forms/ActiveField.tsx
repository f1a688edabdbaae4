import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HUES } from '../../theme/colors';
import { Card } from '../common/Card';
import { SwitchRow } from '../settings/SettingsRow';
import type { TemplateFormValues } from './sessionFormValues';

export function ActiveField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TemplateFormValues, 'active'>({ name: 'active' });
  return (
    <Card>
      <SwitchRow
        icon="repeat"
        hue={HUES.green}
        label={t('form.active')}
        description={t('form.activeHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
