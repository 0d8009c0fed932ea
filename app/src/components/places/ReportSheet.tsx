import type { Point } from '@school-safety/core/geo';
import { REPORT_CATEGORIES, placesApi } from '@school-safety/core/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks';
import { showToast } from '../../services/feedback/toasts';
import { useReportPlaceMutation } from '../../services/safety/places-api';
import { newClientId } from '../../utils/client-id';
import { FormChips, FormSheet, FormText } from '..';

interface ReportSheetProps {
  place: Point;
  onSent: () => void;
  onClose: () => void;
}

export function ReportSheet({ place: { lat, lng }, onSent, onClose }: ReportSheetProps) {
  const { t } = useTranslation('safety');
  const [report] = useReportPlaceMutation();
  const [clientId] = useState(newClientId);
  const form = useSchemaForm(
    placesApi.report.body,
    { lat, lng, clientId, note: '' },
    async body => {
      await report({ body }).unwrap();
      showToast({ tone: 'good', title: t('places.thanks') });
      onSent();
    },
  );
  return (
    <FormSheet
      title={t('places.report')}
      form={form}
      submitLabel={t('places.send')}
      onClose={onClose}
    >
      <FormChips
        control={form.control}
        name="category"
        label={t('places.category')}
        options={REPORT_CATEGORIES.map(value => ({
          value,
          label: t(`places.categories.${value}`),
        }))}
      />
      <FormText
        multiline
        control={form.control}
        name="note"
        label={t('places.note')}
        hint={t('places.noteHint')}
      />
    </FormSheet>
  );
}
