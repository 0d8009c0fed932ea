import { PING_INTERVAL, isPersonalAlert } from '@school-safety/core/alerts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmergencyCallButton, Page, QueryView, Row } from '../../components';
import { AlertActions } from '../../components/alerts/AlertActions';
import { AlertDetails } from '../../components/alerts/AlertDetails';
import { useLargeText, usePolling } from '../../hooks';
import { useAlertQuery } from '../../services/safety/alerts-api';
import { spacing } from '../../themes';
import type { ScreenProps } from '../../types/navigation';

export function AlertScreen({ route: { params } }: ScreenProps<'Alert'>) {
  const { t } = useTranslation('safety');
  const query = useAlertQuery({ params }, usePolling(PING_INTERVAL / 2));
  const alert = query.currentData;
  const isOpen = alert?.resolvedAt === null;
  const isEmergency = !alert || (isOpen && isPersonalAlert(alert.kind));
  const isLarge = useLargeText();
  return (
    <Page
      title={t('alert.title')}
      actions={
        isEmergency &&
        !isLarge && (
          <Row style={styles.call}>
            <EmergencyCallButton compact />
          </Row>
        )
      }
      footer={isOpen && <AlertActions alert={alert} />}
    >
      {isEmergency && isLarge && <EmergencyCallButton />}
      <QueryView query={query}>{loaded => <AlertDetails alert={loaded} />}</QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ call: { marginRight: spacing.md, marginTop: spacing.xs } });
