import Svg, { Path } from 'react-native-svg';
import { child, shield } from '../../constants/logo.json';
import { useTheme } from '../../themes';

/** A child inside a shield. */
export function Logo({ size }: { size: number }) {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d={shield} fill={accent} />
      <Path d={child} fill={onAccent} />
    </Svg>
  );
}
