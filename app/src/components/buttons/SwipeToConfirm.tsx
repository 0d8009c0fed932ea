import { ChevronsRight } from 'lucide-react-native';
import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  Animated,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import { Text } from '../text/Text';

interface SwipeToConfirmProps {
  /** On the track, such as "Swipe to hand over". */
  label: string;
  /** On the plain button that screen readers and keyboards get, such as "Approve". */
  buttonLabel: string;
  onConfirm: () => void;
  busy?: boolean;
  disabled?: boolean;
}

const KNOB = 56;
const FAR_ENOUGH = 0.8;

export function SwipeToConfirm({
  label,
  buttonLabel,
  onConfirm,
  busy,
  disabled,
}: SwipeToConfirmProps) {
  const { colors, tones } = useTheme();
  const [travel, setTravel] = useState(0);
  const [offset] = useState(() => new Animated.Value(0));
  const start = useRef(0);
  const locked = Boolean(busy || disabled);

  useEffect(() => () => offset.stopAnimation(), [offset]);

  const distance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(Math.max(nativeEvent.pageX - start.current, 0), travel);
  const springBack = () =>
    Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: tones.good.tint, borderColor: colors.accent },
        disabled && styles.disabled,
      ]}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - KNOB - 2 * spacing.xs)}
    >
      {/* It lies under the cover, so only assistive technology can press it. */}
      <Pressable
        role="button"
        aria-label={buttonLabel}
        disabled={locked}
        onPress={() => onConfirm()}
        style={StyleSheet.absoluteFill}
      />
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={styles.cover}
      >
        <Text variant="strong" tone="good" centered>
          {label}
        </Text>
      </View>
      <Animated.View
        aria-hidden
        testID="swipe-knob"
        onStartShouldSetResponder={() => !locked}
        onResponderGrant={({ nativeEvent }) => {
          start.current = nativeEvent.pageX;
          // Keeps a native scroll view from taking the gesture.
          return true;
        }}
        onResponderMove={event => offset.setValue(distance(event))}
        onResponderTerminationRequest={() => false}
        onResponderTerminate={springBack}
        onResponderRelease={event => {
          springBack();
          if (!locked && distance(event) > travel * FAR_ENOUGH) {
            onConfirm();
          }
        }}
        style={[
          styles.knob,
          { backgroundColor: colors.accent, transform: [{ translateX: offset }] },
        ]}
      >
        {busy ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <ChevronsRight size={28} color={colors.onAccent} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
    userSelect: 'none',
  },
  disabled: { opacity: 0.45 },
  cover: {
    minHeight: KNOB + 2 * spacing.xs,
    justifyContent: 'center',
    paddingLeft: KNOB + spacing.md,
    paddingRight: spacing.xl,
  },
  knob: {
    position: 'absolute',
    left: spacing.xs,
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
