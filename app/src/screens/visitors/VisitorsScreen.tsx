import { MINUTE } from '@school-safety/core/common';
import type { Visitor } from '@school-safety/core/visitors';
import { IdCard, Plus, TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Chips,
  EmptyState,
  ListRow,
  Page,
  PagedList,
} from '../../components';
import { CheckInSheet } from '../../components/visitors/CheckInSheet';
import { PassSheet } from '../../components/visitors/PassSheet';
import { usePolling, useTimeFormat } from '../../hooks';
import { useVisitorListInfiniteQuery } from '../../services/visitors/visitors-api';

const VIEWS = ['inside', 'left'] as const;

export function VisitorsScreen() {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  const [show, setShow] = useState<(typeof VIEWS)[number]>('inside');
  const [sheet, setSheet] = useState<Visitor | 'new'>();
  const query = useVisitorListInfiniteQuery({ query: { show } }, usePolling(MINUTE / 2));
  const close = () => setSheet(undefined);
  return (
    <Page
      title={t('visitors.title')}
      body="fixed"
      footer={<Button icon={Plus} label={t('visitors.new')} onPress={() => setSheet('new')} />}
    >
      <Chips
        hideLabel
        layout="segments"
        label={t('show')}
        options={VIEWS.map(value => ({ value, label: t(`visitors.${value}.label`) }))}
        value={show}
        onChange={setShow}
      />
      <PagedList
        query={query}
        keyExtractor={visitor => visitor.id}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar name={item.name} photoUrl={item.photoUrl} />}
            title={item.name}
            subtitle={`${item.hostName}\n${format.dayAndTime(item.inAt)}`}
            trailing={
              <Badge
                label={item.passCode}
                {...(item.flagged && { tone: 'danger', icon: TriangleAlert })}
              />
            }
            onPress={() => setSheet(item)}
          />
        )}
        empty={
          <EmptyState
            icon={IdCard}
            title={t(`visitors.${show}.none`)}
            message={t('visitors.hint')}
          />
        }
      />
      {sheet === 'new' && <CheckInSheet onIssued={setSheet} onClose={close} />}
      {typeof sheet === 'object' && <PassSheet visitor={sheet} onClose={close} />}
    </Page>
  );
}
