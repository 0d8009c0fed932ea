import { useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { systemViewOpen } from '../../services/device/system-view';
import { useObservable } from '../../utils/observable';

type SheetLayerProps = PropsWithChildren<{ label: string; onClose: () => void }>;

function ModalLayer({ label, onClose, children }: SheetLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

// iOS shows no second Modal beside a first, and freezes when two nested ones close together.
function WindowLayer({ onClose, children }: SheetLayerProps) {
  const aside = useObservable(systemViewOpen);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        // A touch would otherwise reach the button or list that the sheet is written inside.
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, aside && styles.aside]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Puts a sheet over the whole app and every earlier sheet. */
export const SheetLayer = (props: SheetLayerProps) =>
  Platform.OS === 'ios' ? <WindowLayer {...props} /> : <ModalLayer {...props} />;

const styles = StyleSheet.create({ aside: { opacity: 0, pointerEvents: 'none' } });
