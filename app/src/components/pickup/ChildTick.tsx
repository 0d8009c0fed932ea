import { Square, SquareCheck } from 'lucide-react-native';
import { Avatar, ListRow } from '..';
import { useTheme } from '../../themes';

interface ChildTickProps {
  child: { studentId: string; name: string; photoUrl: string | null };
  subtitle: string;
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

export function ChildTick({ child, subtitle, ticked, onChange }: ChildTickProps) {
  const { tones } = useTheme();
  const { studentId, name, photoUrl } = child;
  const isTicked = ticked.includes(studentId);
  const Box = isTicked ? SquareCheck : Square;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={<Box size={30} color={tones[isTicked ? 'good' : 'neutral'].text} />}
      onPress={() =>
        onChange(isTicked ? ticked.filter(id => id !== studentId) : [...ticked, studentId])
      }
    />
  );
}
