import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@school-safety/core/common';
import {
  BadgeCheck,
  DoorOpen,
  FilePenLine,
  FileSpreadsheet,
  ImageUp,
  PhoneOff,
  ScanFace,
  ShieldUser,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, SectionHeading } from '..';
import { usePolling } from '../../hooks';
import { useChecklistQuery } from '../../services/office/office-api';

const GAPS = [
  ['guardian', PhoneOff],
  ['consent', FilePenLine],
  ['face', ScanFace],
  ['batch', DoorOpen],
  ['photoApproval', ImageUp],
] as const;

/** What the school's set-up still lacks, each leading to its fix. It goes once nothing is left. */
export function SetupChecklist() {
  const { t } = useTranslation('office');
  const { navigate } = useNavigation();
  const { data } = useChecklistQuery(undefined, usePolling(MINUTE));
  if (!data) {
    return null;
  }
  const steps = [
    {
      name: 'students' as const,
      icon: FileSpreadsheet,
      todo: data.students === 0,
      onPress: () => navigate('RosterImport'),
    },
    {
      name: 'numbers' as const,
      icon: BadgeCheck,
      todo: data.unconfirmedClasses,
      onPress: () => navigate('ConfirmNumbers'),
    },
    {
      name: 'gateStaff' as const,
      icon: ShieldUser,
      todo: !data.hasGateStaff,
      onPress: () => navigate('Staff'),
    },
    ...GAPS.map(([missing, icon]) => ({
      name: missing,
      icon,
      todo: data.missing[missing],
      onPress: () =>
        missing === 'batch' ? navigate('Batches') : navigate('Students', { missing }),
    })),
  ].filter(step => step.todo);

  return steps.length === 0 ? null : (
    <>
      <SectionHeading title={t('checklist.title')} />
      <Card rows testID="checklist">
        {steps.map(({ name, icon, todo, onPress }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`checklist.${name}`)}
            subtitle={t(`checklist.${name}Help`)}
            trailing={todo === true ? undefined : <Badge tone="warning" label={String(todo)} />}
            onPress={onPress}
          />
        ))}
      </Card>
    </>
  );
}
