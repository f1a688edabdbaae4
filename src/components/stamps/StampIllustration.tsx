import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { EarnedStamp } from './Stamp';

export function StampIllustration(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.left}>
        <EarnedStamp size={82} weekday={HUES.orange} emoticon="neutral" score={85} />
      </View>
      <View style={styles.center}>
        <EarnedStamp size={114} weekday={HUES.green} emoticon="happy" score={100} />
      </View>
      <View style={styles.right}>
        <EarnedStamp size={82} weekday={HUES.violet} emoticon="happy" score={86} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row' },
  left: { transform: [{ rotate: '-16deg' }] },
  center: { marginHorizontal: -spacing.md, zIndex: 1 },
  right: { transform: [{ rotate: '16deg' }] },
});
