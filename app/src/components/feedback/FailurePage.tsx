import { CircleAlert } from 'lucide-react-native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { hideSplash } from '../../services/device/splash';
import { spacing } from '../../themes';
import { themes } from '../../themes/palettes';
import { EmergencyCallButton } from '../buttons/EmergencyCallButton';
import { EmptyState } from './EmptyState';

interface FailurePageProps {
  failure: 'crash' | 'locked';
  onRetry: () => void;
}

/** Stands in for the whole app, so it needs no store: the user can try again or call for help. */
export function FailurePage({ failure, onRetry }: FailurePageProps) {
  const { t } = useTranslation();
  useEffect(hideSplash, []);
  return (
    <ScrollView testID={failure} style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t(`${failure}.title`)}
        message={t(`${failure}.message`)}
        action={{ label: t('retry'), onPress: onRetry }}
      />
      <EmergencyCallButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: themes.dark.colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
