import { coordinatesOf, isInside } from '@school-safety/core/geo';
import { Minus, Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { radius, spacing, useTheme } from '../../themes';
import { IconButton, Text } from '..';
import { describeDistance } from './describe-distance';
import { PIN_LOOKS, type MapCanvasProps, type Pin } from './map-props';
import { usePlainViewport } from './usePlainViewport';
import type { Size } from './viewport';

const PIN_SIZE = 30;
const SQUARE = 64;

function gridPath({ width, height }: Size): string {
  const marks = (length: number) =>
    Array.from({ length: Math.floor(length / SQUARE) }, (_, index) => (index + 1) * SQUARE);
  const lines = [
    ...marks(width).map(x => `M${x} 0V${height}`),
    ...marks(height).map(y => `M0 ${y}H${width}`),
  ];
  return lines.join('');
}

function PinDisc({ pin, x, y }: { pin: Pin; x: number; y: number }) {
  const { colors, tones } = useTheme();
  const { icon: Icon, tone } = PIN_LOOKS[pin.kind];
  const { solid, onSolid } = tones[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`${pin.label}: ${coordinatesOf(pin.place)}`}
      style={[styles.pin, { left: x, top: y, backgroundColor: solid, borderColor: colors.page }]}
    >
      <Icon size={16} color={onSolid} />
    </View>
  );
}

/** Pins and a route to scale on a bare grid, for where there are no tiles. */
export function PlainMap(props: MapCanvasProps) {
  const { t } = useTranslation('safety');
  const { colors } = useTheme();
  const { size, viewport, projection, handlers, onLayout, zoom } = usePlainViewport(props);
  const line = props.route?.map(projection.pixelOf).map(({ x, y }) => `${x},${y}`);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <View style={styles.drawing}>
        <Svg {...size} aria-hidden>
          <Path d={gridPath(size)} stroke={colors.line} strokeOpacity={0.6} />
          {line && (
            <Polyline
              points={line.join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          )}
        </Svg>
        {props.pins
          .filter(pin => isInside(pin.place, projection.area))
          .map(pin => (
            <PinDisc key={pin.id} pin={pin} {...projection.pixelOf(pin.place)} />
          ))}
        <Text variant="badge" muted style={styles.scale}>
          {t('map.scale', { distance: describeDistance(viewport.metresPerPixel * SQUARE) })}
        </Text>
      </View>
      <View testID="map" style={StyleSheet.absoluteFill} {...handlers} />
      <View style={[styles.zoom, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => zoom(2)} />
        <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => zoom(1 / 2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: { position: 'absolute', left: spacing.sm, bottom: spacing.xs },
  zoom: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
