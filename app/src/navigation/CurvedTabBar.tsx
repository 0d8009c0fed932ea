import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, Touchable } from '../components';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { radius, sizes, useTheme } from '../themes';
import { TAB_ICONS, type TabName } from './tabs';

const BAR = 60;
const BUTTON = 56;
const NOTCH = BUTTON / 2 + 6;
const SHOULDER = 8;
const CORNER = 18;

function outline(width: number, height: number): string {
  const [left, right] = [width / 2 - NOTCH, width / 2 + NOTCH];
  return [
    `M-1 ${height + 1} V${CORNER} Q-1 1 ${CORNER} 1`,
    `H${left - SHOULDER} Q${left - 1} 1 ${left + 1} ${SHOULDER}`,
    `A${NOTCH} ${NOTCH} 0 0 0 ${right - 1} ${SHOULDER}`,
    `Q${right + 1} 1 ${right + SHOULDER} 1`,
    `H${width - CORNER} Q${width + 1} 1 ${width + 1} ${CORNER} V${height + 1} Z`,
  ].join(' ');
}

export function CurvedTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { width } = useWindowDimensions();
  const height = BAR + insets.bottom;
  if (useKeyboardOpen()) {
    return null;
  }

  const tabs = state.routes.map(({ key, name }, index) => {
    const selected = index === state.index;
    const tone = selected ? 'good' : 'neutral';
    const Icon = TAB_ICONS[name as TabName];
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon size={sizes.icon} color={tones[tone].text} strokeWidth={selected ? 2.5 : 1.75} />
        <Text
          variant="badge"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {t(`tabs.${name as TabName}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="navigation" style={[styles.frame, { height: height + sizes.tabBarRise }]}>
      <View style={[styles.bar, { height }]}>
        <Svg width={width} height={height} style={styles.shape}>
          <Path d={outline(width, height)} fill={colors.tabBar} stroke={colors.line} />
        </Svg>
        <View role="tablist" style={styles.tabs}>
          <View style={styles.side}>{tabs.slice(0, 2)}</View>
          <View style={styles.side}>{tabs.slice(2)}</View>
        </View>
      </View>
      <Touchable
        onPress={() => navigation.navigate('Sos')}
        style={[styles.sos, { backgroundColor: tones.danger.solid }]}
      >
        <Text allowFontScaling={false} style={[styles.sosLabel, { color: tones.danger.onSolid }]}>
          {t('sos')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame reaches up over the page, since Android sends no touch outside a view's bounds.
  frame: { marginTop: -sizes.tabBarRise, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bar: { alignItems: 'center' },
  shape: { position: 'absolute', top: 0, left: 0 },
  tabs: {
    flexDirection: 'row',
    gap: 2 * NOTCH,
    width: '100%',
    maxWidth: sizes.content,
    height: BAR,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4 },
  sos: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: BUTTON,
    height: BUTTON,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sosLabel: { fontSize: 16, fontWeight: '700' },
});
