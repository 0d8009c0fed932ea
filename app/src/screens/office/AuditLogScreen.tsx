import { AUDIT_TOPICS, type AuditEntry, type AuditTopic } from '@school-safety/core/office';
import { CalendarDays, FilterX, ScrollText } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chips,
  EmptyState,
  IconButton,
  MomentField,
  OptionSheet,
  Page,
  PagedList,
  Stack,
  Text,
} from '../../components';
import { useTimeFormat, useToday } from '../../hooks';
import { translateCode } from '../../i18n';
import { useAuditLogInfiniteQuery } from '../../services/office/office-api';

interface Filters {
  topic?: AuditTopic;
  day?: string;
  person?: { label: string; value: { studentId: string } | { actorId: string } };
}

export function AuditLogScreen() {
  const { t } = useTranslation(['office', 'common']);
  const format = useTimeFormat();
  const today = useToday();
  const [{ topic, day, person }, setFilters] = useState<Filters>({});
  const [selected, setSelected] = useState<AuditEntry>();
  const query = useAuditLogInfiniteQuery({ query: { topic, day, ...person?.value } });
  const narrow = (next: Filters) => setFilters(current => ({ ...current, ...next }));

  const actorOf = ({ actorId, actorName }: AuditEntry) =>
    actorId ? (actorName ?? t('audit.erased')) : t('audit.automatic');
  const peopleIn = (entry: AuditEntry): NonNullable<Filters['person']>[] => {
    const { studentId, studentName, actorId } = entry;
    return [
      studentId && { label: t('audit.about', { name: studentName }), value: { studentId } },
      actorId && { label: t('audit.by', { name: actorOf(entry) }), value: { actorId } },
    ].flatMap(option => option || []);
  };

  return (
    <Page
      title={t('audit.title')}
      subtitle={person?.label}
      body="fixed"
      actions={
        <>
          {!day && (
            <IconButton
              icon={CalendarDays}
              label={t('audit.pickDay')}
              onPress={() => narrow({ day: today })}
            />
          )}
          {(day ?? person) && (
            <IconButton icon={FilterX} label={t('audit.clear')} onPress={() => setFilters({})} />
          )}
        </>
      }
    >
      <Chips
        label={t('audit.topic')}
        hideLabel
        layout="scroll"
        options={[
          { value: undefined, label: t('common:all') },
          ...AUDIT_TOPICS.map(value => ({ value, label: t(`audit.topics.${value}`) })),
        ]}
        value={topic}
        onChange={value => narrow({ topic: value })}
      />
      {day && (
        <MomentField
          mode="date"
          label={t('audit.pickDay')}
          hideLabel
          value={day}
          max={today}
          onChange={value => narrow({ day: value })}
        />
      )}
      <PagedList
        spaced
        query={query}
        keyExtractor={entry => entry.id}
        empty={
          <EmptyState icon={ScrollText} title={t('audit.empty')} message={t('audit.emptyHelp')} />
        }
        renderItem={({ item }) => (
          <Card onPress={peopleIn(item).length > 0 ? () => setSelected(item) : undefined}>
            <Stack gap="none">
              <Text variant="strong">{translateCode([`auditActions.${item.action}`])}</Text>
              {!!(item.studentName ?? item.subjectName) && (
                <Text>{[item.studentName, item.subjectName].filter(Boolean).join(' · ')}</Text>
              )}
              <Text variant="caption" muted>
                {`${actorOf(item)} · ${format.date(format.dayOf(item.at))}, ${format.time(item.at)}`}
              </Text>
            </Stack>
          </Card>
        )}
      />
      {selected && (
        <OptionSheet
          title={t('audit.showOnly')}
          options={peopleIn(selected).map(option => ({ label: option.label, value: option }))}
          value={undefined}
          onChange={option => narrow({ person: option })}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Page>
  );
}
