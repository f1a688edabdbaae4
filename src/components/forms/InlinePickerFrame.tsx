import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { TimePickerProps } from '../../types/services';
import { Button } from '../common/Button';

/** Adds a Done button to an inline picker. Done also accepts an initial value that was not changed. */
export function InlinePickerFrame({
  value,
  onChange,
  onClose,
  children,
}: PropsWithChildren<TimePickerProps>): ReactElement {
  const { t } = useTranslation();

  function confirmValue(): void {
    onChange(value);
    onClose();
  }

  return (
    <View style={styles.frame}>
      {children}
      <Button label={t('actions.done')} variant="tinted" size="small" onPress={confirmValue} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.sm } });
