import { SECOND } from '@school-safety/core/common';
import type { InsideNow } from '@school-safety/core/office';
import { ChevronDown, ChevronUp, School } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Card,
  EmptyState,
  List,
  ListRow,
  Page,
  QueryView,
  Row,
  StatTile,
  Text,
} from '../../components';
import { usePolling, useTimeFormat, useToday } from '../../hooks';
import { useInsideNowQuery } from '../../services/office/office-api';
import { spacing } from '../../themes';

export function InsideNowScreen() {
  const { t } = useTranslation('office');
  const format = useTimeFormat();
  const today = useToday();
  const query = useInsideNowQuery(undefined, usePolling(15 * SECOND));
  const [openId, setOpenId] = useState<string>();

  const groupsOf = ({ classes, visitors }: InsideNow) => [
    ...classes.map(({ classId, name, onRoll, inside }) => ({
      id: classId,
      name,
      summary: t('inside.of', { inside: inside.length, onRoll }),
      people: inside.map(({ name: child, entryAt }) => ({
        name: child,
        detail: entryAt ? format.time(entryAt) : t('inside.byRollCall'),
      })),
    })),
    ...(!visitors?.length
      ? []
      : [
          {
            id: 'visitors',
            name: t('inside.visitors'),
            summary: t('inside.visitorCount', { total: visitors.length }),
            people: visitors.map(({ name, hostName }) => ({ name, detail: hostName })),
          },
        ]),
  ];

  return (
    <Page
      title={t('inside.title')}
      subtitle={query.data && t('inside.asOf', { time: format.dayAndTime(query.data.asOf) })}
      body="fixed"
    >
      {query.data && query.data.day !== today && (
        <Banner tone="danger" message={t('inside.notToday')} />
      )}
      <QueryView query={query}>
        {list => (
          <List
            spaced
            data={groupsOf(list)}
            extraData={openId}
            keyExtractor={group => group.id}
            ListHeaderComponent={
              <Row wrap style={styles.totals}>
                <StatTile
                  tone="good"
                  label={t('inside.students')}
                  value={list.classes.reduce((sum, { inside }) => sum + inside.length, 0)}
                />
                {list.visitors && (
                  <StatTile label={t('inside.visitors')} value={list.visitors.length} />
                )}
              </Row>
            }
            ListEmptyComponent={
              <EmptyState icon={School} title={t('noClasses')} message={t('noClassesHelp')} />
            }
            renderItem={({ item: { id, name, summary, people } }) => (
              <Card rows>
                <ListRow
                  icon={id === openId ? ChevronUp : ChevronDown}
                  title={name}
                  subtitle={summary}
                  trailing={<Text variant="title">{people.length}</Text>}
                  onPress={() => setOpenId(id === openId ? undefined : id)}
                />
                {id === openId &&
                  people.map((person, index) => (
                    <Row key={index} style={styles.person}>
                      <Text style={styles.name}>{`${index + 1}. ${person.name}`}</Text>
                      <Text variant="caption" muted>
                        {person.detail}
                      </Text>
                    </Row>
                  ))}
              </Card>
            )}
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  totals: { paddingBottom: spacing.md },
  person: { paddingVertical: spacing.sm },
  name: { flexGrow: 1 },
});
