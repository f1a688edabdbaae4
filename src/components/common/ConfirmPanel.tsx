import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonVariant } from './buttonVariants';
import { ScrollArea } from './ScrollArea';
import { SheetHeader } from './SheetHeader';

export interface ConfirmChoice {
  label: string;
  onPress: () => void;
  /** Defaults to `danger`. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export interface ConfirmPanelProps extends PropsWithChildren {
  title: string;
  body: string;
  choices: ConfirmChoice[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question shown inside a BottomSheet. `children` appear between `body` and the buttons. */
export function ConfirmPanel({
  title,
  body,
  choices,
  cancelLabel,
  onCancel,
  children,
}: ConfirmPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader title={title} />
      <ScrollArea contentContainerStyle={styles.content}>
        <AppText color="textSecondary" isCentered style={styles.body}>
          {body}
        </AppText>
        {children}
        {choices.map((choice) => (
          <Button key={choice.label} variant="danger" {...choice} />
        ))}
        <Button label={cancelLabel ?? t('actions.cancel')} variant="inset" onPress={onCancel} />
      </ScrollArea>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  body: { marginBottom: spacing.md, paddingHorizontal: spacing.sm },
});
