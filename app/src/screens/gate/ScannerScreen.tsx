import { useTranslation } from 'react-i18next';
import { Page, QueryView } from '../../components';
import { GateChooser } from '../../components/gate/GateChooser';
import { OpenScanner } from '../../components/gate/OpenScanner';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useChosenGate } from '../../hooks/useChosenGate';
import { useGateRoster } from '../../hooks/useGateRoster';

export function ScannerScreen() {
  const { t } = useTranslation();
  const { gate } = useChosenGate();
  const roster = useGateRoster();
  return gate && roster.data ? (
    <OpenScanner gate={gate} roster={roster.data} />
  ) : (
    <Page title={t('tabs.Scanner')} actions={<SyncBadge />}>
      <QueryView query={roster}>{() => <GateChooser />}</QueryView>
    </Page>
  );
}
