import { alertsApi } from '@school-safety/core/alerts';
import { School } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  EmergencyCallButton,
  EmptyState,
  FormText,
  Page,
  SubmitButton,
  Text,
} from '../../components';
import { UnsentAlertPage } from '../../components/alerts/UnsentAlertPage';
import { LocationOffBanner } from '../../components/map/LocationOffBanner';
import { useMe, useSchemaForm } from '../../hooks';
import { useLiveFix } from '../../hooks/useLiveFix';
import { useOutgoingAlert } from '../../hooks/useOutgoingAlert';

const panicForm = z.object({ note: alertsApi.raise.body.shape.note });

export function PanicScreen() {
  const { t } = useTranslation('safety');
  const { staff, studentId } = useMe();
  const { outgoing, raise } = useOutgoingAlert('panic');
  const form = useSchemaForm(panicForm, { note: '' }, ({ note }) => raise(note));
  useLiveFix();

  if (outgoing) {
    return <UnsentAlertPage outgoing={outgoing} />;
  }
  const hasSchool = Boolean(staff ?? studentId);
  return (
    <Page
      title={t('alert.kinds.panic')}
      footer={
        <>
          {hasSchool && <SubmitButton danger form={form} label={t('panic.send')} />}
          <EmergencyCallButton />
        </>
      }
    >
      {hasSchool ? (
        <>
          <Text muted>{t('panic.explanation')}</Text>
          <FormText control={form.control} name="note" label={t('panic.note')} multiline />
          <LocationOffBanner message={t('panic.locationOff')} />
        </>
      ) : (
        <EmptyState icon={School} title={t('panic.noSchool')} message={t('panic.noSchoolHint')} />
      )}
    </Page>
  );
}
