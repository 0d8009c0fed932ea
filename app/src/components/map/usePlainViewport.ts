import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import type { MapCanvasProps } from './map-props';
import { projectionOf, viewportFor, zoomed, type Size, type Viewport } from './viewport';

const TAP_SLOP = 8;

/** Fits the frame, and lets a drag pan and a tap pick a place. */
export function usePlainViewport({ frame, onPress, onAreaChange }: MapCanvasProps) {
  const [size, setSize] = useState<Size>({ width: 320, height: 240 });
  const [moved, setMoved] = useState<{ from: typeof frame; to: Viewport }>();
  const viewport = moved?.from === frame ? moved.to : viewportFor(frame, size);
  const projection = projectionOf(viewport, size);
  const moveTo = (to: Viewport) => setMoved({ from: frame, to });

  const reportArea = useEffectEvent(() => onAreaChange(projection.area));
  useEffect(() => reportArea(), [frame, moved, size]);

  const touch = useRef({ start: { pageX: 0, pageY: 0 }, projection, dragged: false });
  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      touch.current = { start: { pageX, pageY }, projection, dragged: false };
      // Keeps Android's scroll view from taking the drag.
      return true;
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const { start, projection: before } = touch.current;
      const [dx, dy] = [pageX - start.pageX, pageY - start.pageY];
      touch.current.dragged ||= Math.hypot(dx, dy) > TAP_SLOP;
      if (touch.current.dragged) {
        moveTo({ ...viewport, centre: before.placeAt(size.width / 2 - dx, size.height / 2 - dy) });
      }
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      if (!touch.current.dragged) {
        onPress?.(projection.placeAt(locationX, locationY));
      }
    },
  };

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures as empty.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  const zoom = (factor: number) => moveTo(zoomed(viewport, factor));
  return { size, viewport, projection, handlers, onLayout, zoom };
}
