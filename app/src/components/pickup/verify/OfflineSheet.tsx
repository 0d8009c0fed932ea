import { isCollected, isInQueue, type IdDocument } from '@school-safety/core/pickup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Banner, Chips, ListRow, Sheet } from '../..';
import { useMe } from '../../../hooks';
import { useGateList } from '../../../hooks/useGateList';
import type { OfflineEncounter } from '../../../hooks/usePickupDesk';
import { useAppDispatch } from '../../../redux/hooks';
import { showToast } from '../../../services/feedback/toasts';
import { queueHandover, queueRefusal } from '../../../services/pickup/offline-decisions';
import { StatusBadge } from '../StatusBadge';
import { CollectorPortrait } from './CollectorPortrait';
import { DecisionFooter } from './DecisionFooter';
import { IdCheck } from './IdCheck';

interface OfflineSheetProps {
  encounter: OfflineEncounter;
  onClose: () => void;
}

export function OfflineSheet({ encounter, onClose }: OfflineSheetProps) {
  const { t } = useTranslation('pickup');
  const dispatch = useAppDispatch();
  const me = useMe();
  const admins = useGateList().data?.admins ?? [];
  const { child, person } = encounter;
  const needsAdmin = !isInQueue(child.state);
  const [idDocument, setIdDocument] = useState<IdDocument>();
  const [adminId, setAdminId] = useState(
    needsAdmin && me.staff?.role === 'admin' ? me.id : undefined,
  );
  const missing = [
    needsAdmin && !adminId && t('offline.adminFirst'),
    !idDocument && t('check.idFirst'),
  ].find(step => step !== false);

  function handOver() {
    if (idDocument) {
      dispatch(queueHandover(encounter, { idDocument, adminId }));
      showToast({ title: t('offline.queued', { name: child.name }), tone: 'good' });
      onClose();
    }
  }

  return (
    <Sheet
      title={t('check.title')}
      onClose={onClose}
      footer={
        <DecisionFooter
          missing={missing}
          count={1}
          onApprove={handOver}
          onReject={rejection => {
            dispatch(queueRefusal(encounter, rejection));
            showToast({ title: t('refused.willAlert'), tone: 'warning' });
            onClose();
          }}
        />
      }
    >
      <CollectorPortrait collector={person}>
        <Badge tone="warning" label={t('method.offline')} />
      </CollectorPortrait>
      <ListRow
        title={child.name}
        subtitle={child.className}
        leading={<Avatar name={child.name} photoUrl={child.photoUrl} />}
        trailing={<StatusBadge status={child.state} />}
      />
      {needsAdmin && (
        <>
          <Banner
            tone="warning"
            message={t(isCollected(child.state) ? 'offline.collected' : 'offline.notReleased')}
          />
          <Chips
            label={t('offline.adminPresent')}
            options={admins.map(({ userId, name }) => ({ value: userId, label: name }))}
            value={adminId}
            onChange={setAdminId}
          />
        </>
      )}
      <IdCheck value={idDocument} onChange={setIdDocument} />
    </Sheet>
  );
}
