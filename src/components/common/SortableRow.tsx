import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const LONG_PRESS_MS = 300;

/** Spread onto the row's main Touchable. */
export type SortHandleProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export type RenderSortableItem<Item> = (item: Item, sortHandle: SortHandleProps) => ReactElement;

interface SortableRowProps<Item> {
  item: Item;
  index: number;
  isLast: boolean;
  isDragged: boolean;
  renderItem: RenderSortableItem<Item>;
  onDragStart: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

function SortableRowContent<Item>({
  item,
  index,
  isLast,
  isDragged,
  renderItem,
  onDragStart,
  onMove,
}: SortableRowProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sortHandle: SortHandleProps = {
    onLongPress: onDragStart,
    delayLongPress: LONG_PRESS_MS,
    accessibilityActions: [
      ...(index === 0 ? [] : [{ name: 'moveUp', label: t('actions.moveUp') }]),
      ...(isLast ? [] : [{ name: 'moveDown', label: t('actions.moveDown') }]),
    ],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'moveUp') onMove(index, index - 1);
      if (nativeEvent.actionName === 'moveDown') onMove(index, index + 1);
    },
  };
  return (
    <View style={[styles.row, isDragged && styles.dragged]}>{renderItem(item, sortHandle)}</View>
  );
}

// The assertion keeps the type parameter, which memo() drops.
export const SortableRow = memo(SortableRowContent) as typeof SortableRowContent;

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: radius.card, marginBottom: spacing.sm },
  dragged: { boxShadow: `0 8px 20px ${colors.shadow}`, transform: [{ scale: 1.03 }] },
}));
