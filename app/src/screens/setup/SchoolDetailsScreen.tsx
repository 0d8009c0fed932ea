import { useNavigation } from '@react-navigation/native';
import { schoolsApi, type School } from '@school-safety/core/schools';
import { Globe, MessageSquare, Timer } from 'lucide-react-native';
import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormMultiChips,
  FormNumber,
  FormSelect,
  FormSwitch,
  LeaveGuard,
  Page,
  QueryView,
  SubmitButton,
} from '../../components';
import { SchoolFields } from '../../components/setup/SchoolFields';
import { useSchemaForm } from '../../hooks';
import { showToast } from '../../services/feedback/toasts';
import { useGetSchoolQuery, useUpdateSchoolMutation } from '../../services/schools/schools-api';

const SATURDAY = 6;
const SATURDAYS = [1, 2, 3, 4, 5] as const;

/** America/New_York as "New York (GMT-05:00)". */
const zoneLabel = (zone: string) =>
  `${zone.replace(/.*\//, '').replaceAll('_', ' ')} (GMT${moment.tz(zone).format('Z')})`;

const zoneOptions = (current: string) =>
  [
    ...new Set([
      current,
      ...moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code)),
    ]),
  ].map(value => ({ value, label: zoneLabel(value) }));

export function SchoolDetailsScreen() {
  const { t } = useTranslation('setup');
  const query = useGetSchoolQuery();
  return query.data ? (
    <DetailsForm school={query.data} />
  ) : (
    <Page title={t('school.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

function DetailsForm({ school }: { school: School }) {
  const { t } = useTranslation(['setup', 'common']);
  const zones = useMemo(() => zoneOptions(school.timeZone), [school.timeZone]);
  const navigation = useNavigation();
  const [update] = useUpdateSchoolMutation();
  const form = useSchemaForm(schoolsApi.update.body, school, async body => {
    await update({ body }).unwrap();
    showToast({ tone: 'good', title: t('common:saved') });
    navigation.goBack();
  });
  const { control } = form;
  return (
    <Page title={t('school.title')} footer={<SubmitButton form={form} />}>
      <SchoolFields control={control} />
      {form.watch('workingDays').includes(SATURDAY) && (
        <FormMultiChips
          control={control}
          name="saturdaysOff"
          label={t('school.saturdaysOff')}
          options={SATURDAYS.map(value => ({ value, label: t(`school.saturdays.${value}`) }))}
        />
      )}
      <FormNumber
        control={control}
        name="pickupGraceMinutes"
        icon={Timer}
        label={t('school.grace')}
        hint={t('school.graceHint')}
      />
      <FormSelect
        control={control}
        name="timeZone"
        icon={Globe}
        label={t('school.timeZone')}
        options={zones}
      />
      <FormSwitch
        control={control}
        name="routineSms"
        icon={MessageSquare}
        title={t('school.routineSms')}
        subtitle={t('school.routineSmsHint')}
      />
      <LeaveGuard when={form.unsaved} />
    </Page>
  );
}
