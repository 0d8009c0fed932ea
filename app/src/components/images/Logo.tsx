import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes';

/** A child inside a shield. */
export function Logo({ size }: { size: number }) {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d="M32 4 8 13v18c0 14 9 24 24 29 15-5 24-15 24-29V13z" fill={accent} />
      <Circle cx={32} cy={25} r={7} fill={onAccent} />
      <Path d="M19 44a13 11 0 0 1 26 0z" fill={onAccent} />
    </Svg>
  );
}
