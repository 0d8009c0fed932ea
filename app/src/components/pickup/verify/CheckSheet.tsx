import {
  pickupReason,
  type IdDocument,
  type PickupCheck,
  type Proof,
} from '@school-safety/core/pickup';
import { MessageSquareText } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Sheet, TextField } from '../..';
import { useMe, usePhoto } from '../../../hooks';
import type { PickupDesk } from '../../../hooks/usePickupDesk';
import { describeError, isUnreachable } from '../../../services/api';
import { attempt } from '../../../services/feedback/toasts';
import {
  useApprovePickupMutation,
  useRejectPickupMutation,
  useTextPickupCodeMutation,
} from '../../../services/pickup/pickup-api';
import { CheckChildren } from './CheckChildren';
import { CollectorPortrait } from './CollectorPortrait';
import { DecisionFooter } from './DecisionFooter';
import { IdCheck } from './IdCheck';

interface CheckSheetProps {
  desk: PickupDesk;
  check: PickupCheck;
  proof: Proof;
}

export function CheckSheet({ desk, check, proof }: CheckSheetProps) {
  const { t } = useTranslation('pickup');
  const { checkId, collector, score } = check;
  const isAdmin = useMe().staff?.role === 'admin';
  const isOverride = proof.method === 'list';
  const ready = check.children.filter(child => child.hold === null).map(child => child.studentId);
  // Siblings are never ticked for the guard, who must see each one go.
  const [studentIds, setStudentIds] = useState(ready.length === 1 ? ready : []);
  const [idDocument, setIdDocument] = useState<IdDocument>();
  const [reason, setReason] = useState('');
  const [approve, { isLoading, error }] = useApprovePickupMutation();
  const [reject] = useRejectPickupMutation();
  // A photo that is on file but will not load is no better than none.
  const needsId = usePhoto(collector.photoUrl) === undefined;
  const mayApprove = isAdmin || !isOverride;
  const overrideReason = isOverride ? pickupReason.safeParse(reason).data : undefined;

  const missing = [
    ready.length === 0 && t('check.nobodyReady'),
    studentIds.length === 0 && t('check.tickFirst'),
    needsId && !idDocument && t('check.idFirst'),
    isOverride && !overrideReason && t('check.reasonFirst'),
  ].find(step => step !== false);

  async function handOver() {
    const body = { studentIds, idDocument, overrideReason };
    const { data } = await approve({ params: { checkId }, body });
    if (data) {
      desk.settle(data);
    }
  }
  const textCode = isOverride && (
    <TextCodeButton guardianshipId={proof.guardianshipId} onSent={desk.finish} />
  );

  return (
    <Sheet
      title={t(isOverride ? 'check.withoutCode' : 'check.title')}
      onClose={desk.finish}
      footer={
        <DecisionFooter
          missing={missing}
          count={studentIds.length}
          busy={isLoading}
          failure={error && (isUnreachable(error) ? t('check.noAnswer') : describeError(error))}
          onApprove={handOver}
          onReject={async body => desk.settle(await reject({ params: { checkId }, body }).unwrap())}
        >
          {!mayApprove && textCode}
        </DecisionFooter>
      }
    >
      <CollectorPortrait collector={collector}>
        <Badge
          tone={isOverride ? 'warning' : 'good'}
          label={
            score === null
              ? t(`check.proof.${proof.method}`)
              : t('check.faceScore', { percent: Math.round(score * 100) })
          }
        />
      </CollectorPortrait>
      {check.afterRefusal && <Banner tone="warning" message={t('check.afterRefusal')} />}
      {mayApprove ? (
        <>
          <CheckChildren
            check={check}
            ticked={studentIds}
            onChange={setStudentIds}
            onQueued={desk.recheck}
          />
          {needsId && <IdCheck value={idDocument} onChange={setIdDocument} />}
          {isOverride && (
            <TextField
              label={t('check.overrideReason')}
              value={reason}
              onChangeText={setReason}
              maxLength={300}
            />
          )}
          {textCode}
        </>
      ) : (
        <Banner message={t('check.guardCannotOverride')} />
      )}
    </Sheet>
  );
}

function TextCodeButton({
  guardianshipId,
  onSent,
}: {
  guardianshipId: string;
  onSent: () => void;
}) {
  const { t } = useTranslation('pickup');
  const [text, { isLoading }] = useTextPickupCodeMutation();
  const send = async () =>
    (await attempt(text({ body: { guardianshipId } }).unwrap(), t('check.codeTexted'))) && onSent();
  return (
    <Button icon={MessageSquareText} label={t('check.textCode')} busy={isLoading} onPress={send} />
  );
}
