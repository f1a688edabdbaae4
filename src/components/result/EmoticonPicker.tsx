import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { EMOJI_BY_EMOTICON } from '../../domain/score';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { type Emoticon, EMOTICONS } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface EmoticonPickerProps {
  value: Emoticon | null;
  onChange: (emoticon: Emoticon) => void;
}

export function EmoticonPicker({ value, onChange }: EmoticonPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();

  function selectEmoticon(emoticon: Emoticon): void {
    haptics.playImpact();
    onChange(emoticon);
  }

  return (
    <View role="radiogroup" aria-label={t('assessment.satisfaction')} style={styles.row}>
      {EMOTICONS.map((emoticon) => (
        <Touchable
          key={emoticon}
          role="radio"
          aria-label={t(`emoticons.${emoticon}`)}
          aria-checked={emoticon === value}
          onPress={() => selectEmoticon(emoticon)}
          style={[styles.option, emoticon === value && styles.selectedOption]}
        >
          <AppText allowFontScaling={false} style={styles.emoji}>
            {EMOJI_BY_EMOTICON[emoticon]}
          </AppText>
          <AppText
            variant="smallBold"
            color={emoticon === value ? 'accent' : 'textSecondary'}
            isCentered
            isCompact
          >
            {t(`emoticons.${emoticon}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    flex: 1,
    paddingVertical: spacing.md,
  },
  selectedOption: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    borderWidth: 2,
    paddingVertical: spacing.md - 1,
  },
  emoji: { fontSize: 36, lineHeight: 48 },
}));
