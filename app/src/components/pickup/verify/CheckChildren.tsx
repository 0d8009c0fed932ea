import type { PickupCheck } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Stack } from '../..';
import { ChildTick } from '../ChildTick';
import { QueueButton } from '../QueueButton';

interface CheckChildrenProps {
  check: PickupCheck;
  ticked: string[];
  onChange: (ticked: string[]) => void;
  onQueued: () => unknown;
}

/** The children who can go now, and under them those who are held, each with the reason. */
export function CheckChildren({ check, ticked, onChange, onQueued }: CheckChildrenProps) {
  const { t } = useTranslation('pickup');
  const ready = check.children.filter(child => child.hold === null);
  const aboutOf = ({ className, relation }: PickupCheck['children'][number]) =>
    relation === check.collector.relation
      ? className
      : `${className} · ${t('check.listedAs', { relation })}`;
  return (
    <Stack gap="none">
      {ready.map(child => (
        <ChildTick
          key={child.studentId}
          child={child}
          subtitle={aboutOf(child)}
          ticked={ticked}
          onChange={onChange}
        />
      ))}
      {check.children.map(({ hold, ...child }) => {
        // Beside a sibling who can go, a child of a later batch needs no action.
        const canQueue =
          hold === 'rejected' ||
          hold === 'absent' ||
          (hold === 'not_released' && ready.length === 0);
        return (
          hold && (
            <Stack key={child.studentId} gap="none">
              <ListRow
                title={child.name}
                subtitle={`${child.className} · ${t(`hold.${hold}`)}`}
                tone="neutral"
                leading={<Avatar name={child.name} photoUrl={child.photoUrl} />}
              />
              {canQueue && <QueueButton child={child} hold={hold} onQueued={onQueued} />}
            </Stack>
          )
        );
      })}
    </Stack>
  );
}
