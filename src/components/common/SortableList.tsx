import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/ServicesContext';
import { scrollStyles } from './ScrollArea';
import { type RenderSortableItem, SortableRow } from './SortableRow';

const DRAG_ACTIVATION_DISTANCE = 2;
/**
 * Longer than any swipe, so the pan gesture activates only after a long press. Otherwise it competes
 * with scrolling, and the library applies the offset of the last swipe to the next drag.
 */
const IDLE_ACTIVATION_DISTANCE = 10_000;
/** About one screen of rows. The rest render after the first frame. */
const INITIAL_ROW_COUNT = 7;

interface SortableListProps<Item> {
  items: Item[];
  /** With a stable function, only the rows whose item changed render again. */
  renderItem: RenderSortableItem<Item>;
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
  const { haptics } = useServices();
  const listRef = useRef<FlatList<Item>>(null);
  const [isDragging, setIsDragging] = useState(false);

  const moveItem = useLatestCallback((fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex || !items[fromIndex] || !items[toIndex]) return;
    const orderedIds = items.map((item) => item.id);
    const movedIds = orderedIds.splice(fromIndex, 1);
    orderedIds.splice(toIndex, 0, ...movedIds);
    onReorder(orderedIds);
  });

  function beginDrag(): void {
    setIsDragging(true);
    haptics.playImpact();
  }

  function endDrag(fromIndex: number, toIndex: number): void {
    setIsDragging(false);
    moveItem(fromIndex, toIndex);
  }

  function scrollToExpandedItem(): void {
    const index = items.findIndex((item) => item.id === expandedId);
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  return (
    <DraggableFlatList
      ref={listRef}
      testID="sortable-list"
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, drag, isActive }) => (
        <SortableRow
          item={item}
          index={items.indexOf(item)}
          isLast={item === items.at(-1)}
          isDragged={isActive}
          renderItem={renderItem}
          onDragStart={drag}
          onMove={moveItem}
        />
      )}
      onDragBegin={beginDrag}
      onDragEnd={({ from, to }) => endDrag(from, to)}
      onContentSizeChange={scrollToExpandedItem}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      alwaysBounceVertical={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.container}
      contentContainerStyle={[scrollStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { paddingBottom: 0 },
});
