import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { scrollStyles } from './ScrollArea';

const LONG_PRESS_MS = 300;
/** Larger than the scroll slop of both platforms, so that a swipe scrolls instead of dragging. */
const DRAG_ACTIVATION_DISTANCE = 16;

/** Spread onto the row's main Touchable. */
export type SortHandleProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SortableListProps<Item> {
  items: Item[];
  renderItem: (item: Item, sortHandle: SortHandleProps) => ReactElement;
  /** Must update `items` synchronously, or the dropped row flashes at its previous index. */
  onReorder: (orderedIds: string[]) => void;
  header?: ReactElement;
  footer?: ReactElement;
  /** This row is scrolled into view when the content height changes. */
  expandedId?: string | null;
}

/** Reorders by long-press drag, or by the "move up" and "move down" accessibility actions. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  header,
  footer,
  expandedId,
}: SortableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const listRef = useRef<FlatList<Item>>(null);

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || !items[fromIndex] || !items[toIndex]) return;
    const orderedIds = items.map((item) => item.id);
    const movedIds = orderedIds.splice(fromIndex, 1);
    orderedIds.splice(toIndex, 0, ...movedIds);
    onReorder(orderedIds);
  }

  function scrollToExpandedItem(): void {
    const index = items.findIndex((item) => item.id === expandedId);
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<Item>): ReactElement {
    const index = items.indexOf(item);
    const sortHandle: SortHandleProps = {
      onLongPress: drag,
      delayLongPress: LONG_PRESS_MS,
      accessibilityActions: [
        ...(index > 0 ? [{ name: 'moveUp', label: t('actions.moveUp') }] : []),
        ...(index < items.length - 1 ? [{ name: 'moveDown', label: t('actions.moveDown') }] : []),
      ],
      onAccessibilityAction: ({ nativeEvent }) => {
        if (nativeEvent.actionName === 'moveUp') moveItem(index, index - 1);
        if (nativeEvent.actionName === 'moveDown') moveItem(index, index + 1);
      },
    };
    return (
      <View style={[styles.row, isActive && styles.draggedRow]}>
        {renderItem(item, sortHandle)}
      </View>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      onDragBegin={() => haptics.playImpact()}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      onContentSizeChange={scrollToExpandedItem}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      alwaysBounceVertical={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.container}
      contentContainerStyle={[scrollStyles.content, styles.content]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { paddingBottom: 0 },
  row: { borderRadius: radius.card, marginBottom: spacing.sm },
  draggedRow: { boxShadow: `0 8px 20px ${colors.shadow}`, transform: [{ scale: 1.03 }] },
}));
