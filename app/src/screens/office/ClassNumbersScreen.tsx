import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet, LeaveGuard, List, Page, QueryView, Text } from '../../components';
import { NumbersCard } from '../../components/office/NumbersCard';
import { showToast } from '../../services/feedback/toasts';
import { useClassNumbersQuery, useConfirmNumbersMutation } from '../../services/office/office-api';
import { spacing } from '../../themes';
import type { ScreenProps } from '../../types/navigation';

export function ClassNumbersScreen({ navigation, route: { params } }: ScreenProps<'ClassNumbers'>) {
  const { t } = useTranslation('office');
  const query = useClassNumbersQuery({ params });
  const [confirm] = useConfirmNumbersMutation();
  const [wrongIds, setWrongIds] = useState<string[]>([]);
  /** The version that was on screen when the office pressed Confirm. */
  const [checked, setChecked] = useState<string>();

  const list = query.currentData;
  const numbers = list?.students.flatMap(student => student.numbers) ?? [];
  const wrong = numbers.filter(number => wrongIds.includes(number.guardianshipId)).length;
  const title = t('numbers.classTitle', { name: list?.className ?? '' });
  const toggle = (id: string) =>
    setWrongIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));

  async function save(version: string) {
    await confirm({ params, body: { version, wrongIds } }).unwrap();
    showToast({ tone: 'good', title: t('numbers.live', { name: list?.className }) });
    navigation.goBack();
  }

  return (
    <Page
      title={title}
      body="fixed"
      footer={
        list && <Button label={t('numbers.confirm')} onPress={() => setChecked(list.version)} />
      }
    >
      <LeaveGuard when={wrong > 0 && !checked} />
      <QueryView query={query}>
        {({ students }) => (
          <List
            spaced
            data={students}
            extraData={wrongIds}
            keyExtractor={student => student.studentId}
            ListHeaderComponent={
              <Text muted style={styles.help}>
                {t('numbers.how')}
              </Text>
            }
            renderItem={({ item }) => (
              <NumbersCard
                student={item}
                wrongIds={wrongIds}
                onToggle={toggle}
                onOpen={() => navigation.navigate('StudentProfile', { studentId: item.studentId })}
              />
            )}
          />
        )}
      </QueryView>
      {checked && (
        <ConfirmSheet
          title={title}
          message={t('numbers.summary', { right: numbers.length - wrong, wrong })}
          confirmLabel={t('numbers.goLive')}
          onConfirm={() => save(checked)}
          onClose={() => setChecked(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ help: { paddingBottom: spacing.md } });
