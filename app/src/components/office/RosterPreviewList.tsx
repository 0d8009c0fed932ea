import type { ColumnMapping, RosterNote, RosterPreview } from '@school-safety/core/roster';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Chips, List, Row, Stack, StatTile, Text } from '..';
import { spacing } from '../../themes';
import { ColumnChoice, PreviewStudentCard, ProblemCard } from './RosterPreviewRows';

interface RosterPreviewListProps {
  preview: RosterPreview;
  onMapColumn: (column: ColumnMapping[number]) => void;
}

const PARTS = ['problems', 'differences', 'additions', 'columns'] as const;
type Part = (typeof PARTS)[number];

function notesByCode(notes: RosterNote[]) {
  const codes = [...new Set(notes.map(note => note.code))];
  return codes.map(code => ({
    code,
    value: notes.flatMap(note => (note.code === code ? note.value : [])).join(', '),
  }));
}

/** What an import would do: the totals, then one part of the detail at a time. */
export function RosterPreviewList({ preview, onMapColumn }: RosterPreviewListProps) {
  const { t } = useTranslation('office');
  const counts = {
    problems: preview.problemCount,
    differences: preview.differenceCount,
    additions: preview.added,
    columns: preview.columns.length,
  };
  const parts = PARTS.filter(part => counts[part] > 0);
  const needsColumns = preview.added + preview.changed + preview.unchanged === 0;
  const [chosen, setChosen] = useState<Part | undefined>(needsColumns ? 'columns' : undefined);
  const part = parts.find(each => each === chosen) ?? parts[0] ?? 'problems';
  const notShown = counts[part] - preview[part].length;

  const header = (
    <Stack style={styles.edge}>
      {needsColumns ? (
        <Banner tone="warning" title={t('import.noneRead')} message={t('import.noneReadHelp')} />
      ) : (
        <Row wrap>
          <StatTile label={t('import.added')} value={preview.added} tone="good" />
          <StatTile label={t('import.changed')} value={preview.changed} />
          <StatTile label={t('import.unchanged')} value={preview.unchanged} tone="neutral" />
        </Row>
      )}
      {preview.newClasses.length > 0 && (
        <Text variant="caption" muted>
          {t('import.newClasses', { names: preview.newClasses.join(', ') })}
        </Text>
      )}
      {notesByCode(preview.notes).map(({ code, value }) => (
        <Banner key={code} message={t(`notes.${code}`, { value })} />
      ))}
      <Chips
        label={t('import.show')}
        hideLabel
        layout="scroll"
        options={parts.map(value => ({
          value,
          label: t(`import.parts.${value}`, { total: counts[value] }),
        }))}
        value={part}
        onChange={setChosen}
      />
    </Stack>
  );

  return (
    <List<RosterPreview[Part][number]>
      spaced
      data={preview[part]}
      getItemType={() => part}
      ListHeaderComponent={header}
      ListFooterComponent={
        notShown > 0 ? (
          <Text muted centered style={styles.more}>
            {t('import.notShown', { total: notShown })}
          </Text>
        ) : null
      }
      renderItem={({ item }) =>
        'header' in item ? (
          <ColumnChoice column={item} onChange={onMapColumn} />
        ) : 'code' in item ? (
          <ProblemCard problem={item} />
        ) : (
          <PreviewStudentCard student={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  edge: { paddingBottom: spacing.md },
  more: { paddingTop: spacing.md },
});
