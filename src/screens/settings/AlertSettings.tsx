import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ChoiceRow, SettingsGroup, SwitchRow } from '../../components/settings/SettingsRow';
import { useServices } from '../../context/ServicesContext';
import type { AlertSwitch } from '../../domain/alerts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { changeAlertSwitch } from '../../store/thunks';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { PermissionNote } from './PermissionNote';

const ALERT_STYLES = ['banner', 'vibrate'] as const;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (isOn: boolean) => void;
}

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Shown as on while the permission prompt is open.
  const [pendingSwitch, setPendingSwitch] = useState<AlertSwitch | null>(null);
  const isMuted = !settings.notifyAll && (settings.notifyStart || settings.notifyFree);

  function getSwitchProps(name: AlertSwitch): SwitchProps {
    return {
      label: t(`settings.${name}`),
      value: settings[name] || pendingSwitch === name,
      onChange: async (isOn) => {
        setPendingSwitch(isOn ? name : null);
        await dispatch(changeAlertSwitch(name, isOn));
        setPendingSwitch(null);
      },
    };
  }

  return (
    <>
      <SectionHeader title={t('settings.alerts')} />
      <SettingsGroup>
        <SwitchRow
          icon="notifications"
          hue={HUES.indigo}
          description={isMuted ? t('settings.notifyAllOff') : undefined}
          {...getSwitchProps('notifyAll')}
        />
        <SwitchRow icon="play-circle" hue={HUES.green} {...getSwitchProps('notifyStart')} />
        <SwitchRow icon="cafe" hue={HUES.orange} {...getSwitchProps('notifyFree')}>
          <Button
            label={settings.freeTime}
            accessibilityLabel={t('settings.freeTime', { time: settings.freeTime })}
            variant="tinted"
            size="pill"
            onPress={() => setIsPickerOpen(!isPickerOpen)}
            style={styles.timeButton}
          />
        </SwitchRow>
        {isPickerOpen && (
          <TimePicker
            value={settings.freeTime}
            onChange={(freeTime) => dispatch(settingsChanged({ freeTime }))}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
        <ChoiceRow
          icon="phone-portrait"
          hue={HUES.blue}
          label={t('settings.style')}
          options={ALERT_STYLES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.style}
          onChange={(style) => dispatch(settingsChanged({ style }))}
        />
      </SettingsGroup>
      <PermissionNote />
      {settings.style === 'vibrate' && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {t(Platform.OS === 'ios' ? 'settings.vibrateNoteIos' : 'settings.vibrateNoteAndroid')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeButton: { paddingHorizontal: spacing.md },
  footnote: { marginHorizontal: spacing.xs, marginTop: spacing.sm },
});
