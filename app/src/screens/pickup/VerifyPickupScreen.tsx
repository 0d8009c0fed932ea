import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { ChangeGateButton, GateChooser } from '../../components/gate/GateChooser';
import { PickupDeskView } from '../../components/pickup/verify/PickupDeskView';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useChosenGate } from '../../hooks/useChosenGate';

export function VerifyPickupScreen() {
  const { t } = useTranslation('pickup');
  const { gate } = useChosenGate();
  return (
    <Page
      title={t('verify.title')}
      subtitle={gate?.name}
      body={gate ? 'fixed' : 'scroll'}
      actions={
        <>
          <SyncBadge />
          {gate && <ChangeGateButton />}
        </>
      }
    >
      {gate ? <PickupDeskView gateId={gate.id} /> : <GateChooser />}
    </Page>
  );
}
