import { createContext, use, useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { Animated, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { HAS_MOUSE, holdScrollWhile } from '@/platform/pointer';
import { radii, themedStyles, tint } from '@/theme';
import { Box, ScrollingContext, Tappable, type BoxProps, type TappableProps } from '../ui';
import { DragController } from './drag-controller';

const HOLD_MS = 250;
const MOUSE_SLACK = 8;

// Outside an area, items are plain buttons.
const ControllerContext = createContext(new DragController());

const useStyles = themedStyles((palette) => ({
  ghost: {
    position: 'absolute',
    pointerEvents: 'none',
    backgroundColor: palette.field,
    borderRadius: radii.sm,
  },
  over: { backgroundColor: tint(palette.accent, 0.16) },
}));
const plain = StyleSheet.create({ root: { flexGrow: 0 }, lifted: { opacity: 0.3 } });

function Ghost({ controller }: { controller: DragController }): ReactNode {
  const styles = useStyles();
  const dragged = useStore(controller.shown, (shown) => shown.dragged);
  if (!dragged) return null;
  const { x, y, width } = dragged.box;
  return (
    <Animated.View
      aria-hidden
      style={[styles.ghost, { left: x, top: y, width, transform: controller.offset.getTranslateTransform() }]}
    >
      {dragged.ghost}
    </Animated.View>
  );
}

/** Items inside it can be dragged onto its zones: after a hold with a finger, and at once with a mouse. */
export function DragArea({
  onDrop,
  ...props
}: ViewProps & { onDrop: (itemId: string, zoneId: string) => void }): ReactNode {
  const [controller] = useState(() => new DragController());
  useEffect(() => controller.setDropHandler(onDrop), [controller, onDrop]);
  const scrolling = use(ScrollingContext);
  useEffect(() => () => controller.end(false), [controller]);
  useEffect(() => holdScrollWhile(controller.isDragging), [controller]);

  const pan = useMemo(
    () =>
      (HAS_MOUSE ? Gesture.Pan().minDistance(MOUSE_SLACK) : Gesture.Pan().activateAfterLongPress(HOLD_MS))
        .runOnJS(true)
        .onStart(() => void controller.start(scrolling))
        .onUpdate((event) => controller.move(event))
        .onFinalize((_, isDropped) => controller.end(isDropped)),
    [controller, scrolling],
  );

  return (
    <GestureHandlerRootView style={plain.root}>
      <ControllerContext value={controller}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View collapsable={false} onTouchStart={controller.press} onPointerDown={controller.press}>
            <View ref={(view) => controller.setArea(view)} collapsable={false} {...props} />
            <Ghost controller={controller} />
          </View>
        </GestureDetector>
      </ControllerContext>
    </GestureHandlerRootView>
  );
}

/** The props that make a `Box` or a `Tappable` a place to drop on. */
export function useDropZone(zoneId: string): { ref: Ref<View>; style: ViewStyle | undefined } {
  const styles = useStyles();
  const controller = use(ControllerContext);
  const isOver = useStore(controller.shown, (shown) => shown.overZoneId === zoneId);
  return { ref: (view) => controller.addZone(zoneId, view), style: isOver ? styles.over : undefined };
}

export function DropZone({ zoneId, style, ...props }: BoxProps & { zoneId: string }): ReactNode {
  const { ref, style: overStyle } = useDropZone(zoneId);
  return <Box ref={ref} collapsable={false} {...props} style={[style, overStyle]} />;
}

/** A button that can also be dragged, unless `isFixed`. */
export function Draggable({
  itemId,
  isFixed,
  onPress,
  ...props
}: Omit<TappableProps, 'onPress'> & { itemId: string; isFixed?: boolean; onPress: () => void }): ReactNode {
  const controller = use(ControllerContext);
  const view = useRef<View>(null);
  const isLifted = useStore(controller.shown, (shown) => shown.dragged?.id === itemId);
  const hold = (): void => {
    if (!isFixed)
      controller.touch({
        id: itemId,
        view: view.current,
        ghost: <View style={props.style}>{props.children}</View>,
      });
  };
  return (
    // A phone sends touches, and a browser pointer events.
    <Tappable
      {...props}
      ref={view}
      onTouchStart={hold}
      onPointerDown={hold}
      onPress={() => controller.takeTap() && onPress()}
      style={[props.style, isLifted && plain.lifted]}
    />
  );
}
