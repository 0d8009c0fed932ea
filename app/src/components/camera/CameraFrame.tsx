import { Camera, CameraOff } from 'lucide-react-native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePermission } from '../../hooks';
import { useInFront } from '../../hooks/useInFront';
import type { CameraProblem, Facing, FeedProps } from '../../services/camera/camera-types';
import { useTheme } from '../../themes';
import { EmptyState } from '../feedback/EmptyState';
import { CameraControls, type ControlsProps } from './CameraControls';

export interface CameraProps {
  style?: StyleProp<ViewStyle>;
  /** The picture stays, and nothing is reported. */
  paused?: boolean;
  initialFacing?: Facing;
  /** Drawn over the picture. */
  children?: ReactNode;
}

interface CameraFrameProps extends CameraProps, ControlsProps {
  renderFeed: (feed: FeedProps) => ReactNode;
}

/** What every camera shares: permission, failures, the controls, and resting when out of sight. */
export function CameraFrame(props: CameraFrameProps) {
  const { style, initialFacing = 'back', children, renderFeed, ...controls } = props;
  const { t } = useTranslation(['camera', 'common']);
  const { colors } = useTheme();
  const permission = usePermission('camera');
  const active = useInFront();
  const [facing, setFacing] = useState(initialFacing);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  // Whatever held the camera may have let go by the time the user is back.
  useEffect(() => setProblem(null), [active]);

  function content() {
    if (permission.state === undefined) {
      return null;
    }
    if (permission.state === 'granted' && !problem) {
      return (
        <>
          {renderFeed({ facing, active, onProblem: setProblem })}
          <CameraControls
            {...controls}
            onSwitch={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </>
      );
    }
    const reason = problem ?? (permission.state === 'blocked' ? 'blocked' : 'askable');
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        <EmptyState
          icon={reason === 'askable' ? Camera : CameraOff}
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
          action={
            problem
              ? { label: t('common:retry'), onPress: () => setProblem(null) }
              : {
                  label: t(reason === 'blocked' ? 'common:openSettings' : 'allow'),
                  onPress: permission.ask,
                }
          }
        />
      </ScrollView>
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.raised }, style ?? styles.fill]}>
      {content()}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  notice: { flexGrow: 1, justifyContent: 'center' },
});
