import type { Direction } from '@school-safety/core/attendance';
import { HOUR, after } from '@school-safety/core/common';
import type { GateRoster, GateStudent } from '@school-safety/core/matching';
import { SearchX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, Chips, EmptyState, List, SearchField, Sheet, Text } from '..';
import { useManualPick } from '../../hooks/useManualPick';
import { DIRECTION_ICONS } from '../../hooks/usePassingSummary';
import { useNow, useTimeFormat } from '../../hooks';
import type { PickRequest } from '../../services/gate/gate-actions';
import { sizes } from '../../themes';
import { StudentTile } from './StudentTile';

const TILE_WIDTH = 115;

interface ManualPickSheetProps {
  request: PickRequest;
  roster: GateRoster;
  direction: Direction;
  isLinkPoor: boolean;
  visible: boolean;
  onLog: (students: GateStudent[]) => Promise<void>;
  onClose: () => void;
}

export function ManualPickSheet(props: ManualPickSheetProps) {
  const { request, roster, direction, isLinkPoor, visible, onLog, onClose } = props;
  const { t } = useTranslation(['gate', 'common']);
  const { dayAndTime } = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const pick = useManualPick(roster.students, request.shortlist);
  const [busy, setBusy] = useState(false);
  const { chosen } = pick;
  // A flat battery can reset the clock, and offline nothing else would show it.
  const isClockBehind = useNow() < after(roster.fetchedAt, -HOUR);

  async function log() {
    setBusy(true);
    await onLog(chosen);
    pick.reset();
    setBusy(false);
  }

  return (
    <Sheet
      visible={visible}
      title={t(`pick.reasons.${request.reason}`)}
      body="fixed"
      onClose={onClose}
      footer={
        <>
          {chosen.length > 0 && (
            <Text variant="caption" centered numberOfLines={2}>
              {chosen.map(student => student.name).join(', ')}
            </Text>
          )}
          <Button
            icon={DIRECTION_ICONS[direction]}
            label={
              chosen.length > 1
                ? t(`pick.logSeveral.${direction}`, { number: chosen.length })
                : t(`pick.log.${direction}`)
            }
            busy={busy}
            disabled={chosen.length === 0}
            onPress={log}
          />
        </>
      }
    >
      {isClockBehind && <Banner tone="danger" message={t('pick.wrongClock')} />}
      <SearchField label={t('pick.search')} value={pick.typed} onChangeText={pick.type} />
      <Chips
        hideLabel
        label={t('pick.show')}
        layout="scroll"
        options={pick.groups}
        value={pick.group}
        onChange={pick.showGroup}
      />
      <List
        // A new group starts at its top.
        key={pick.group}
        data={pick.students}
        extraData={pick}
        numColumns={Math.max(
          2,
          Math.floor(Math.min(width, sizes.content) / TILE_WIDTH / fontScale),
        )}
        keyExtractor={student => student.id}
        renderItem={({ item }) => (
          <StudentTile
            student={item}
            note={pick.noteOn(item)}
            chosen={chosen.some(({ id }) => id === item.id)}
            onPress={() => !busy && pick.toggle(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common:nothingFound')}
            message={t(roster.students.length > 0 ? 'pick.tryOther' : 'pick.noStudents')}
          />
        }
        ListFooterComponent={
          isLinkPoor ? (
            <Text variant="caption" muted centered>
              {t('pick.rosterAge', { time: dayAndTime(roster.fetchedAt) })}
            </Text>
          ) : null
        }
      />
    </Sheet>
  );
}
