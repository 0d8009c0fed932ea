import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  type CameraOutput,
} from 'react-native-vision-camera';
import type { FeedProps } from '../../../services/camera/camera-types';

interface ViewfinderProps extends FeedProps {
  output: CameraOutput;
  /** Shows all that the camera sees, where it would fill the view and lose the edges. */
  uncropped?: boolean;
  onStarted?: () => void;
}

// The list of cameras is empty both while it loads and on a device without one.
const DEVICE_WAIT_MS = 5000;

export function Viewfinder(props: ViewfinderProps) {
  const { facing, active, output, uncropped, onStarted, onProblem } = props;
  const [anyDevice] = useCameraDevices();
  const device = useCameraDevice(facing) ?? anyDevice;

  useEffect(() => {
    const timer = device ? undefined : setTimeout(() => onProblem('no_camera'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, onProblem]);

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={active}
        outputs={[output]}
        mirrorMode="off"
        resizeMode={uncropped ? 'contain' : 'cover'}
        // Android's default surface is neither clipped nor moved with a sheet or a sliding screen.
        implementationMode="compatible"
        onStarted={onStarted}
        onError={() => onProblem('failed')}
      />
    )
  );
}
