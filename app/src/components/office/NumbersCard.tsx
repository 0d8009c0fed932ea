import { formatPhone } from '@school-safety/core/common';
import type { ClassNumbers, NumberToConfirm } from '@school-safety/core/roster';
import { Check, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '..';

interface NumbersCardProps {
  student: ClassNumbers['students'][number];
  wrongIds: string[];
  onToggle: (guardianshipId: string) => void;
  onOpen: () => void;
}

export function NumbersCard({ student, wrongIds, onToggle, onOpen }: NumbersCardProps) {
  const { t } = useTranslation('office');
  const { name, admissionNo, numbers, isLive } = student;
  const describe = ({ alsoFor, alsoForCount, ...person }: NumberToConfirm) => {
    const others = alsoForCount - alsoFor.length;
    const names = alsoFor.join(', ') + (others > 0 ? ` +${others}` : '');
    return [`${person.name} · ${person.relation}`, names && t('numbers.alsoFor', { names })]
      .filter(Boolean)
      .join('\n');
  };
  const needsLook = !isLive && numbers.length === 0;
  return (
    <Card rows tone={needsLook ? 'warning' : undefined}>
      <ListRow
        title={[name, admissionNo].filter(Boolean).join(' · ')}
        subtitle={needsLook ? t('numbers.none') : isLive ? t('numbers.alreadyLive') : undefined}
        onPress={onOpen}
      />
      {numbers.map(number => {
        const isRight = !wrongIds.includes(number.guardianshipId);
        return (
          <ListRow
            key={number.guardianshipId}
            role="checkbox"
            aria-checked={isRight}
            title={formatPhone(number.phone)}
            subtitle={describe(number)}
            tone={isRight ? undefined : 'danger'}
            trailing={
              isRight ? (
                <Badge tone="good" icon={Check} label={t('numbers.right')} />
              ) : (
                <Badge tone="danger" icon={X} label={t('numbers.wrong')} />
              )
            }
            onPress={() => onToggle(number.guardianshipId)}
          />
        );
      })}
    </Card>
  );
}
