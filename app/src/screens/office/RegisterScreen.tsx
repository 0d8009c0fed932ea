import { skipToken } from '@reduxjs/toolkit/query';
import { REGISTER_FORMATS, type RegisterFormat } from '@school-safety/core/office';
import { BookOpen, Share2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chips,
  EmptyState,
  List,
  OptionSheet,
  Page,
  QueryView,
  Stack,
  Text,
} from '../../components';
import { MonthStepper } from '../../components/inputs/MonthStepper';
import { RegisterCard } from '../../components/office/RegisterCard';
import { useToday } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import { attempt } from '../../services/feedback/toasts';
import { shareFile } from '../../services/files/share-file';
import { useExportRegisterMutation, useRegisterQuery } from '../../services/office/office-api';
import { useGetSchoolQuery } from '../../services/schools/schools-api';
import { spacing } from '../../themes';

export function RegisterScreen() {
  const { t } = useTranslation('office');
  const thisMonth = useToday().slice(0, 7);
  const school = useGetSchoolQuery();
  const classes = useClassOptions();
  const [chosenId, setChosenId] = useState<string>();
  const [month, setMonth] = useState(thisMonth);
  const [openId, setOpenId] = useState<string>();
  const [choosingFormat, setChoosingFormat] = useState(false);
  const classId = chosenId ?? classes[0]?.value;
  const query = useRegisterQuery(classId ? { params: { classId, month } } : skipToken);
  const [exportRegister, { isLoading }] = useExportRegisterMutation();

  if (!classId) {
    return (
      <Page title={t('register.title')}>
        <QueryView query={school}>
          {() => <EmptyState icon={BookOpen} title={t('noClasses')} message={t('noClassesHelp')} />}
        </QueryView>
      </Page>
    );
  }
  const share = (chosen: RegisterFormat) =>
    attempt(
      exportRegister({ params: { classId, month }, body: { format: chosen } })
        .unwrap()
        .then(shareFile),
    );

  return (
    <Page
      title={t('register.title')}
      body="fixed"
      footer={
        !!query.currentData?.students.length && (
          <Button
            icon={Share2}
            label={t('register.export')}
            busy={isLoading}
            onPress={() => setChoosingFormat(true)}
          />
        )
      }
    >
      <Stack gap="xs">
        <Chips
          label={t('columns.class')}
          hideLabel
          layout="scroll"
          options={classes}
          value={classId}
          onChange={setChosenId}
        />
        <MonthStepper value={month} onChange={setMonth} max={thisMonth} />
      </Stack>
      <QueryView
        query={query}
        isEmpty={({ students }) => students.length === 0}
        empty={
          <EmptyState
            icon={BookOpen}
            title={t('register.empty')}
            message={t('register.emptyHelp')}
          />
        }
      >
        {({ students, days }) => (
          <List
            spaced
            data={students}
            extraData={openId}
            keyExtractor={student => student.studentId}
            ListHeaderComponent={
              <Text variant="caption" muted style={styles.summary}>
                {t('register.summary', {
                  total: students.length,
                  low: students.filter(student => student.low).length,
                })}
              </Text>
            }
            ListFooterComponent={
              <Text variant="caption" muted style={styles.key}>
                {t('register.key')}
              </Text>
            }
            renderItem={({ item }) => (
              <RegisterCard
                student={item}
                days={days}
                open={item.studentId === openId}
                onPress={() => setOpenId(item.studentId === openId ? undefined : item.studentId)}
              />
            )}
          />
        )}
      </QueryView>
      {choosingFormat && (
        <OptionSheet
          title={t('register.export')}
          options={REGISTER_FORMATS.map(value => ({ value, label: t(`register.${value}`) }))}
          value={undefined}
          onChange={share}
          onClose={() => setChoosingFormat(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.sm },
  key: { paddingTop: spacing.md },
});
