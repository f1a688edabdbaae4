import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeekdayColors } from '../../theme/weekdayColors';
import type { Weekday } from '../../utils/dates';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  hue: Weekday;
  size?: number;
}

export function IconTile({ icon, hue, size = 36 }: IconTileProps): ReactElement {
  const { tint, text } = useWeekdayColors(hue);
  const shape = { backgroundColor: tint, borderRadius: size * 0.3, height: size, width: size };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} tint={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
