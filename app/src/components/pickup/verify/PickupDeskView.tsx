import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chips } from '../..';
import { useOnline } from '../../../hooks';
import { usePickupDesk } from '../../../hooks/usePickupDesk';
import { describeError, isUnreachable } from '../../../services/api';
import { keepAwake } from '../../../services/device/keep-awake';
import { CheckSheet } from './CheckSheet';
import { LastHandover } from './LastHandover';
import { OfflineSheet } from './OfflineSheet';
import { PROOF_WAYS, ProofPane, type ProofWay } from './ProofPane';
import { RefusalSheet } from './RefusalSheet';

export function PickupDeskView({ gateId }: { gateId: string }) {
  const { t } = useTranslation('pickup');
  const desk = usePickupDesk(gateId);
  const online = useOnline();
  const [chosen, setChosen] = useState<ProofWay>('qr');
  // A link that comes and goes must not take the list from under the guard's finger.
  const [isBrowsing, setBrowsing] = useState(false);
  const way = online && !isBrowsing ? chosen : 'list';
  const { step } = desk;
  useFocusEffect(keepAwake);

  function choose(next: ProofWay) {
    setChosen(next);
    setBrowsing(false);
    desk.finish();
  }
  const toList = { label: t('verify.useList'), onPress: () => choose('list') };

  return (
    <>
      {online && (
        <Chips
          label={t('verify.way')}
          hideLabel
          layout="segments"
          options={PROOF_WAYS.map(value => ({ value, label: t(`verify.ways.${value}`) }))}
          value={way}
          onChange={choose}
        />
      )}
      {step.name === 'looking' && <Banner message={t('verify.looking')} />}
      {step.name === 'ready' && step.failure && online && (
        <Banner
          tone="danger"
          message={describeError(step.failure)}
          action={isUnreachable(step.failure) ? toList : undefined}
        />
      )}
      {step.name === 'ready' && step.last && <LastHandover handover={step.last} />}
      <ProofPane way={way} desk={desk} onBrowse={setBrowsing} />

      {step.name === 'deciding' && <CheckSheet desk={desk} check={step.check} proof={step.proof} />}
      {step.name === 'decidingOffline' && (
        <OfflineSheet encounter={step.encounter} onClose={desk.finish} />
      )}
      {step.name === 'refused' && (
        <RefusalSheet refusal={step.refusal} queued={step.queued} onClose={desk.finish} />
      )}
    </>
  );
}
