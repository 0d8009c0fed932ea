import type { Bounds, Point } from '@school-safety/core/geo';
import { Circle, Flag, TriangleAlert, UserRound, type LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../themes';

export const PIN_LOOKS = {
  person: { icon: UserRound, tone: 'good' },
  personInDanger: { icon: UserRound, tone: 'danger' },
  destination: { icon: Flag, tone: 'good' },
  waypoint: { icon: Circle, tone: 'neutral' },
  spot: { icon: TriangleAlert, tone: 'warning' },
  newSpot: { icon: TriangleAlert, tone: 'danger' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

export interface Pin {
  id: string;
  kind: keyof typeof PIN_LOOKS;
  place: Point;
  label: string;
}

export interface MapCanvasProps {
  /** The map moves to it whenever it is a new object. */
  frame: Bounds;
  /** Later pins are drawn on top. */
  pins: Pin[];
  route?: Point[];
  onPress?: (place: Point) => void;
  onAreaChange: (area: Bounds) => void;
}
