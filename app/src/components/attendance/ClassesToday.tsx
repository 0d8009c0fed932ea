import { useNavigation } from '@react-navigation/native';
import type { ClassToday } from '@school-safety/core/attendance';
import { SECOND } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Card, ListRow, QueryView, SectionHeading } from '..';
import { usePolling } from '../../hooks';
import { useClassesTodayQuery } from '../../services/attendance/attendance-api';

/** A teacher's classes on Home, each opening its roll call. */
export function ClassesToday() {
  const { t } = useTranslation('attendance');
  const { navigate } = useNavigation();
  const query = useClassesTodayQuery(undefined, usePolling(30 * SECOND));
  const summaryOf = ({ plan, present, students, leave }: ClassToday) =>
    plan.open
      ? [
          t('home.present', { present, total: students }),
          leave > 0 && t('home.leave', { total: leave }),
        ]
      : [t('status.off'), plan.note];
  return (
    <>
      <SectionHeading title={t('home.classes')} />
      <QueryView
        query={query}
        isEmpty={({ classes }) => classes.length === 0}
        empty={<Banner title={t('roll.noClass')} message={t('roll.noClassHint')} />}
      >
        {({ classes }) => (
          <Card rows>
            {classes.map(row => (
              <ListRow
                key={row.classId}
                title={row.name}
                subtitle={summaryOf(row).filter(Boolean).join(' · ')}
                trailing={
                  row.absent > 0 ? (
                    <Badge tone="danger" label={t('home.absent', { total: row.absent })} />
                  ) : undefined
                }
                onPress={() => navigate('RollCall', { classId: row.classId })}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
