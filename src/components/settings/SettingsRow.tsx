import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import type { Weekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { SegmentedControl, type SegmentedControlProps } from '../common/SegmentedControl';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';

interface SettingsRowProps extends PropsWithChildren {
  icon: IconName;
  hue: Weekday;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

/** `children` are the row's controls. They wrap below a label that needs the whole width. */
export function SettingsRow({
  icon,
  hue,
  label,
  description,
  isDestructive,
  children,
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} hue={hue} />
      <View style={[styles.body, styles.line]}>
        <View style={description === undefined ? styles.text : styles.body}>
          <AppText variant="bodyBold" color={isDestructive ? 'error' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {children && <View style={styles.controls}>{children}</View>}
      </View>
    </View>
  );
}

interface SwitchRowProps extends SettingsRowProps {
  value: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  children,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <SettingsRow {...rowProps}>
      {children}
      <Toggle accessibilityLabel={rowProps.label} value={value} onChange={onChange} />
    </SettingsRow>
  );
}

type ChoiceRowProps<Value> = Omit<SettingsRowProps, 'children'> &
  Pick<SegmentedControlProps<Value>, 'options' | 'value' | 'onChange'>;

export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <SettingsRow {...rowProps}>
      <SegmentedControl
        accessibilityLabel={rowProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isInline
      />
    </SettingsRow>
  );
}

interface LinkRowProps extends Omit<SettingsRowProps, 'children'> {
  onPress: () => void;
  isDisabled?: boolean;
}

export function LinkRow({ onPress, isDisabled, ...rowProps }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={rowProps.label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.link}
    >
      <View style={styles.body}>
        <SettingsRow {...rowProps} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** A card of rows with a separator between them. */
export function SettingsGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {Children.map(
        children,
        (child, index) => child && <View style={index > 0 && styles.separated}>{child}</View>,
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.settingsRow,
    paddingHorizontal: spacing.md,
    paddingVertical: (sizes.settingsRow - sizes.touchTarget) / 2,
  },
  body: { flex: 1 },
  line: {
    alignItems: 'center',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  label: { fontSize: 15 },
  controls: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  link: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.md },
  separated: { borderTopColor: colors.outline, borderTopWidth: 1 },
}));
