import {
  ROSTER_FIELDS,
  altersRecords,
  type ColumnMapping,
  type RosterPreviewRow,
  type RosterProblem,
} from '@school-safety/core/roster';
import { useTranslation } from 'react-i18next';
import { Card, Select, Text } from '..';

export function ProblemCard({ problem }: { problem: RosterProblem }) {
  const { t } = useTranslation('office');
  const { sheet, row, column, code, value } = problem;
  return (
    <Card tone="warning">
      <Text variant="strong">
        {[sheet, t('import.row', { row }), column].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" muted>
        {t(`faults.${code}`, { value })}
      </Text>
    </Card>
  );
}

export function PreviewStudentCard({ student }: { student: RosterPreviewRow }) {
  const { t } = useTranslation('office');
  const { name, className, admissionNo, changes } = student;
  const isKept = changes.length > 0 && !altersRecords(student);
  return (
    <Card tone={isKept ? 'neutral' : 'good'}>
      <Text variant="strong">
        {name}
        <Text variant="caption" muted>
          {['', className, admissionNo].filter(part => part !== null).join(' · ')}
        </Text>
      </Text>
      {changes.map(({ kind, from, to }, index) => (
        <Text key={index} variant="caption">
          {t(`changes.${kind}`, { from, to })}
        </Text>
      ))}
    </Card>
  );
}

interface ColumnChoiceProps {
  column: ColumnMapping[number];
  onChange: (column: ColumnMapping[number]) => void;
}

export function ColumnChoice({ column: { header, field }, onChange }: ColumnChoiceProps) {
  const { t } = useTranslation('office');
  const options = [null, ...ROSTER_FIELDS].map(value => ({
    value,
    label: t(`columns.${value ?? 'unused'}`),
  }));
  return (
    <Select
      label={header}
      options={options}
      value={field}
      onChange={chosen => onChange({ header, field: chosen })}
    />
  );
}
