import clamp from 'lodash/clamp';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { IntegerRange } from '../../constants/limits';
import { parseMinutes } from '../../domain/validation';
import { spacing } from '../../theme/tokens';
import { fontFamilies, MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';
import { useInputFocus } from './useInputFocus';

const STEP_MINUTES = 5;

export interface MinutesInputProps extends FieldProps {
  ref?: Ref<TextInput>;
  range: IntegerRange;
  value: string;
  onChange: (text: string) => void;
}

export function MinutesInput({
  ref,
  range,
  value,
  onChange,
  ...fieldProps
}: MinutesInputProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { focusHandlers, borderStyle } = useInputFocus(fieldProps.error);
  const stepCount = (parseMinutes(value) || 0) / STEP_MINUTES;

  function setStepCount(count: number): void {
    onChange(String(clamp(count * STEP_MINUTES, range.min, range.max)));
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, inputStyles.row, styles.box, borderStyle]}>
        <IconButton
          icon="remove"
          accessibilityLabel={t('form.decrease', { minutes: STEP_MINUTES })}
          onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
        />
        <TextInput
          ref={ref}
          aria-label={fieldProps.label}
          value={value}
          onChangeText={onChange}
          {...focusHandlers}
          inputMode="numeric"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selectTextOnFocus
          style={[inputStyles.text, styles.input]}
        />
        <AppText aria-hidden variant="bodyBold" style={styles.suffix}>
          {t('units.minuteSuffix')}
        </AppText>
        <IconButton
          icon="add"
          accessibilityLabel={t('form.increase', { minutes: STEP_MINUTES })}
          onPress={() => setStepCount(Math.floor(stepCount) + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.xs },
  input: {
    alignSelf: 'stretch',
    flex: 1,
    fontFamily: fontFamilies.bold,
    minWidth: 0,
    padding: 0,
    textAlign: 'right',
  },
  suffix: { flex: 1 },
});
