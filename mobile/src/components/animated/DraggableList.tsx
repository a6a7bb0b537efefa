import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { Icon } from '../ui';

/** Hidden from assistive technology, which uses the row's "Move to…". */
function DragHandle() {
  const startDrag = useReorderableDrag();

  function handlePressIn() {
    void selectionAsync();
    startDrag();
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={handlePressIn}
      className="w-14 items-center justify-center web:cursor-grab web:touch-none web:select-none"
    >
      <Icon name="reorder-three-outline" size={24} color="muted" />
    </Pressable>
  );
}

type DraggableListProps<Item> = Omit<ReorderableListProps<Item>, 'renderItem'> & {
  renderRow: (item: Item, dragHandle: ReactNode) => ReactElement | null;
};

export function DraggableList<Item>({ renderRow, ...list }: DraggableListProps<Item>) {
  // The horizontal offset leaves the swipe-back gesture to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));

  return (
    <GestureHandlerRootView>
      <ReorderableList
        {...list}
        panGesture={panGesture}
        renderItem={({ item }) => renderRow(item, <DragHandle />)}
      />
    </GestureHandlerRootView>
  );
}
