import { boundsAround, isInside, type Bounds, type Point } from '@school-safety/core/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../themes';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './map-props';

const INDIA: Bounds = { south: 7, west: 68, north: 36, east: 97 };

interface MapPanelProps extends Partial<Omit<MapCanvasProps, 'frame'>> {
  /** The map moves when these change and are out of view, and otherwise stays where it was put. */
  focus: Point[];
  /** In metres, around the focus. */
  margin?: number;
}

export function MapPanel({
  focus,
  margin = 500,
  pins = [],
  onAreaChange,
  ...canvas
}: MapPanelProps) {
  const { colors } = useTheme();
  const frameOfFocus = () => (focus.length > 0 ? boundsAround(focus, margin) : INDIA);
  const [frame, setFrame] = useState(frameOfFocus);
  const inView = useRef(frame);

  const keepInView = useEffectEvent(() => {
    if (frame === INDIA || !focus.every(place => isInside(place, inView.current))) {
      setFrame(frameOfFocus());
    }
  });
  const focusKey = focus.map(({ lat, lng }) => `${lat},${lng}`).join();
  useEffect(() => keepInView(), [focusKey]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.input }]}>
      <MapCanvas
        {...canvas}
        frame={frame}
        pins={pins}
        onAreaChange={area => {
          inView.current = area;
          onAreaChange?.(area);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: 220, borderRadius: radius.card, overflow: 'hidden' },
});
