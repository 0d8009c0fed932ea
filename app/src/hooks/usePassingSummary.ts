import {
  CircleAlert,
  CloudUpload,
  LogIn,
  LogOut,
  Repeat,
  Undo2,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { Passing } from '../services/gate/passing';
import type { Tone } from '../themes';
import { useTimeFormat } from './useTimeFormat';

export const DIRECTION_ICONS = { entry: LogIn, exit: LogOut };

/** What came of a passing, in a word or two. */
export function usePassingSummary({ scan, result }: Passing): {
  headline: string;
  tone: Tone;
  icon: LucideIcon;
} {
  const { t } = useTranslation('gate');
  const { time } = useTimeFormat();
  switch (result.outcome) {
    case 'logged':
      return {
        headline: t(`result.${result.late ? 'late' : result.direction}`),
        tone: result.late ? 'warning' : result.direction === 'entry' ? 'good' : 'neutral',
        icon: DIRECTION_ICONS[result.direction],
      };
    case 'queued':
      return { headline: t(`result.queued.${scan.type}`), tone: 'warning', icon: CloudUpload };
    case 'repeat':
      return {
        headline: result.last
          ? t(`result.repeat.${result.last.direction}`, { time: time(result.last.at) })
          : t('result.repeat.none'),
        tone: 'neutral',
        icon: Repeat,
      };
    case 'undone':
      return { headline: t('result.undone'), tone: 'neutral', icon: Undo2 };
    default:
      return { headline: t('result.notLogged'), tone: 'danger', icon: CircleAlert };
  }
}
