import { Camera, School, Users } from 'lucide-react-native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Chips, EmptyState, List, ListRow, Page, QueryView, Text } from '..';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useGetClassRosterQuery } from '../../services/gate/gate-api';
import { useGetSchoolQuery } from '../../services/schools/schools-api';
import { FaceStatusBadge } from './FaceStatusBadge';
import { StudentEnrolment } from './StudentEnrolment';

interface ClassEnrolmentProps {
  initialClassId?: string;
}

/** Goes through a class, from each student to the next who has no face yet. */
export function ClassEnrolment({ initialClassId }: ClassEnrolmentProps) {
  const { t } = useTranslation('faces');
  const school = useGetSchoolQuery();
  const classes = useClassOptions();
  const [chosenClassId, setClassId] = useState(initialClassId);
  const [studentId, setStudentId] = useState<string>();
  const [lastEnrolled, setLastEnrolled] = useState<string>();
  const classId = chosenClassId ?? classes[0]?.value;
  const roster = useGetClassRosterQuery(classId ? { query: { classId } } : skipToken);
  const students = roster.currentData?.students ?? [];

  const next = students
    .slice(students.findIndex(({ id }) => id === studentId) + 1)
    .find(({ faceStatus }) => faceStatus !== 'enrolled');

  function open(id: string | undefined, justEnrolled?: string) {
    setStudentId(id);
    setLastEnrolled(justEnrolled);
  }
  const advance = () => open(next?.id);

  if (studentId) {
    return (
      <StudentEnrolment
        key={studentId}
        studentId={studentId}
        note={lastEnrolled && t('enrol.done', { name: lastEnrolled })}
        onEnrolled={name => open(next?.id, name)}
        onSkip={advance}
        onBack={() => open(undefined)}
      />
    );
  }
  return (
    <Page
      title={t('enrol.title')}
      body="fixed"
      footer={
        next && (
          <Button icon={Camera} label={t('enrol.start', { name: next.name })} onPress={advance} />
        )
      }
    >
      {classId ? (
        <>
          <Chips
            hideLabel
            label={t('enrol.class')}
            layout="scroll"
            options={classes}
            value={classId}
            onChange={setClassId}
          />
          <QueryView
            query={roster}
            isEmpty={() => students.length === 0}
            empty={
              <EmptyState
                icon={Users}
                title={t('enrol.noStudents')}
                message={t('enrol.addFirst')}
              />
            }
          >
            {() => (
              <List
                data={students}
                keyExtractor={({ id }) => id}
                ListHeaderComponent={
                  <Text muted>
                    {t('enrol.progress', {
                      enrolled: students.filter(one => one.faceStatus === 'enrolled').length,
                      total: students.length,
                    })}
                  </Text>
                }
                renderItem={({ item }) => (
                  <ListRow
                    leading={<Avatar name={item.name} photoUrl={item.photoUrl} />}
                    title={item.name}
                    subtitle={item.admissionNo ?? undefined}
                    trailing={<FaceStatusBadge status={item.faceStatus} />}
                    onPress={() => open(item.id)}
                  />
                )}
              />
            )}
          </QueryView>
        </>
      ) : (
        <QueryView query={school}>
          {() => (
            <EmptyState icon={School} title={t('enrol.noClasses')} message={t('enrol.addFirst')} />
          )}
        </QueryView>
      )}
    </Page>
  );
}
