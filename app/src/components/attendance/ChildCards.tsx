import { useNavigation } from '@react-navigation/native';
import { formatPhone, MINUTE } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { Banner, QueryView } from '..';
import { useMe, usePolling } from '../../hooks';
import { useChildrenTodayQuery } from '../../services/attendance/attendance-api';
import { ChildCard } from './ChildCard';

/** Home's cards: a guardian's children, and a student's own day. */
export function ChildCards() {
  const { t } = useTranslation('attendance');
  const { navigate } = useNavigation();
  const { phone } = useMe();
  const query = useChildrenTodayQuery(undefined, usePolling(MINUTE));
  return (
    <QueryView
      query={query}
      isEmpty={({ children }) => children.length === 0}
      empty={
        <Banner
          title={t('home.notLinked')}
          message={t('home.howToLink', { phone: formatPhone(phone) })}
        />
      }
    >
      {({ children }) =>
        children
          .filter(child => child.link !== 'collector')
          .map(child => (
            <ChildCard
              key={child.studentId}
              child={child}
              fetchedAt={query.fulfilledTimeStamp}
              onPress={() => navigate('ChildView', { studentId: child.studentId })}
            />
          ))
      }
    </QueryView>
  );
}
