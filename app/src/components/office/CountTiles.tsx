import { useNavigation } from '@react-navigation/native';
import type { LogFilter } from '@school-safety/core/attendance';
import type { Dashboard } from '@school-safety/core/office';
import {
  CalendarOff,
  Clock,
  Handshake,
  LogOut,
  School,
  UserCheck,
  UserX,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '..';

interface CountTilesProps {
  dashboard: Dashboard;
  show: LogFilter[];
}

const LOOKS = {
  present: { icon: UserCheck, tone: 'good' },
  absent: { icon: UserX, tone: 'danger' },
  late: { icon: Clock, tone: 'warning' },
  leave: { icon: CalendarOff, tone: 'neutral' },
  inside: { icon: School, tone: 'info' },
  exited: { icon: LogOut, tone: 'neutral' },
  picked_up: { icon: Handshake, tone: 'good' },
} as const;

/** Today's counts, each opening the log on the very students that it counts. */
export function CountTiles({ dashboard: { counts, day }, show }: CountTilesProps) {
  const { t } = useTranslation('office');
  const { navigate } = useNavigation();
  return (
    <Row wrap>
      {show.map(filter => (
        <StatTile
          key={filter}
          {...LOOKS[filter]}
          label={t(`counts.${filter}`)}
          value={counts[filter]}
          onPress={() => navigate('AttendanceLog', { day, show: filter })}
        />
      ))}
    </Row>
  );
}
