import { CircleAlert } from 'lucide-react-native';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { hideSplash } from '../../services/device/splash';
import { spacing } from '../../themes';
import { themes } from '../../themes/palettes';
import { EmergencyCallButton } from '../buttons/EmergencyCallButton';
import { EmptyState } from './EmptyState';

/** Whatever breaks, the user can start again or call for help. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View testID="crash" style={styles.page}>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ crashed: false }) }}
        />
        <EmergencyCallButton />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: themes.dark.colors.page,
  },
});
