import { boundsAround, isInside, type Bounds, type Point } from '@school-safety/core/geo';
import { MapPinPlus } from 'lucide-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import { IconButton } from '..';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './map-props';
import { TypedPinSheet } from './TypedPinSheet';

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
  const { t } = useTranslation('safety');
  const { colors } = useTheme();
  const height = Math.max(220, useWindowDimensions().height / 3);
  const [typing, setTyping] = useState(false);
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
    <View style={[styles.panel, { height, backgroundColor: colors.input }]}>
      <MapCanvas
        {...canvas}
        frame={frame}
        pins={pins}
        onAreaChange={area => {
          inView.current = area;
          onAreaChange?.(area);
        }}
      />
      {canvas.onPress && (
        <View style={[styles.corner, { backgroundColor: colors.card, borderColor: colors.line }]}>
          <IconButton icon={MapPinPlus} label={t('map.typePin')} onPress={() => setTyping(true)} />
        </View>
      )}
      {typing && (
        <TypedPinSheet
          onPin={place => {
            canvas.onPress?.(place);
            setFrame(boundsAround([...focus, place], margin));
          }}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
