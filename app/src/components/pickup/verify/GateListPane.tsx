import { MINUTE } from '@school-safety/core/common';
import { searchOver } from '@school-safety/core/matching';
import { barOf, isInQueue } from '@school-safety/core/pickup';
import { SearchX, UserRoundX } from 'lucide-react-native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Banner,
  EmptyState,
  List,
  ListRow,
  QueryView,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '../..';
import { useNow, useOnline, useTimeFormat, useToday } from '../../../hooks';
import { useGateList } from '../../../hooks/useGateList';
import type { PickupDesk } from '../../../hooks/usePickupDesk';
import { useAppSelector } from '../../../redux/hooks';
import { selectPending } from '../../../redux/sync-slice';
import { isUnreachable } from '../../../services/api';
import {
  childrenAtGate,
  type ChildAtGate,
  type HeldList,
} from '../../../services/pickup/gate-list';
import { StatusBadge } from '../StatusBadge';

const STALE_AFTER_MINUTES = 5;

type OnPick = PickupDesk['pick'];

interface GateListPaneProps {
  onPick: OnPick;
  /** Told whether the guard is part-way through finding someone. */
  onBrowse: (isBrowsing: boolean) => void;
}

export function GateListPane(props: GateListPaneProps) {
  const query = useGateList();
  // The list states its own age, so a failed refresh needs no banner.
  const error = query.currentData && isUnreachable(query.error) ? undefined : query.error;
  return (
    <QueryView query={{ ...query, error }}>{list => <Children list={list} {...props} />}</QueryView>
  );
}

function Children({ list, onPick, onBrowse }: GateListPaneProps & { list: HeldList }) {
  const { t } = useTranslation(['pickup', 'common']);
  const format = useTimeFormat();
  const today = useToday();
  const minutes = Math.max(0, Math.floor((useNow().getTime() - Date.parse(list.madeAt)) / MINUTE));
  const pending = useAppSelector(selectPending);
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();

  const isBrowsing = typed !== '' || openId !== undefined;
  useEffect(() => onBrowse(isBrowsing), [isBrowsing, onBrowse]);

  const children = useMemo(() => {
    const all = childrenAtGate(list, pending, today, format.dayOf);
    return [
      ...all.filter(child => isInQueue(child.state)),
      ...all.filter(child => !isInQueue(child.state)),
    ];
  }, [list, pending, today, format]);
  const search = useMemo(() => searchOver(children), [children]);
  const opened = children.find(child => child.studentId === openId);

  return (
    <>
      <SearchField value={typed} onChangeText={setTyped} />
      <List
        ListHeaderComponent={
          <Stack gap="sm">
            {!online && !typed && <Banner tone="warning" message={t('verify.offline')} />}
            <Text
              variant="caption"
              muted
              tone={minutes >= STALE_AFTER_MINUTES ? 'warning' : undefined}
            >
              {list.day === today
                ? t('list.age', { time: format.time(list.madeAt), count: minutes })
                : t('list.notToday', { time: format.dayAndTime(list.madeAt) })}
            </Text>
          </Stack>
        }
        data={search(typed)}
        keyExtractor={child => child.studentId}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('common:nothingFound')} />}
        renderItem={({ item: child }) => (
          <ListRow
            title={child.name}
            subtitle={child.className}
            leading={<Avatar name={child.name} photoUrl={child.photoUrl} />}
            trailing={<StatusBadge status={child.state} />}
            onPress={() => setOpenId(child.studentId)}
          />
        )}
      />
      {opened && (
        <PeopleSheet
          child={opened}
          today={today}
          onPick={picked => {
            setTyped('');
            onPick(picked);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

interface PeopleSheetProps {
  child: ChildAtGate;
  today: string;
  onPick: OnPick;
  onClose: () => void;
}

function PeopleSheet({ child, today, onPick, onClose }: PeopleSheetProps) {
  const { t } = useTranslation('pickup');
  const people = child.people.filter(
    person => person.stop || !barOf({ ...person, status: 'active' }, today),
  );
  return (
    <Sheet title={t('list.whoIsHere', { name: child.name })} onClose={onClose}>
      {people.map(person => (
        <ListRow
          key={person.guardianshipId}
          title={person.name}
          subtitle={person.relation}
          leading={<Avatar name={person.name} photoUrl={person.photoUrl} size={72} />}
          trailing={person.stop ? <Badge label={t('hold.stop')} /> : undefined}
          onPress={() => {
            onClose();
            onPick({ child, person });
          }}
        />
      ))}
      {people.length === 0 && <EmptyState icon={UserRoundX} title={t('list.nobody')} />}
      <Text variant="caption" muted>
        {t('list.nobodyElse')}
      </Text>
    </Sheet>
  );
}
