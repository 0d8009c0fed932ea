import { staleReason, type FaceHealth, type GateStudent } from '@school-safety/core/matching';
import { Camera } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  List,
  ListRow,
  Page,
  QueryView,
  Row,
  SectionHeading,
  Stack,
  StatTile,
  Text,
} from '../../components';
import { ThresholdCard } from '../../components/faces/ThresholdCard';
import { usePolling } from '../../hooks';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import { useGetFaceHealthQuery } from '../../services/faces/faces-api';
import { serverNow } from '../../services/time/server-clock';
import { spacing } from '../../themes';
import type { ScreenProps } from '../../types/navigation';

type Line =
  | { heading: string; hint: string }
  | { student: GateStudent; note: string; opens: 'StudentProfile' | 'Enrolment' };

export function FaceHealthScreen({ navigation }: ScreenProps<'FaceHealth'>) {
  const { t } = useTranslation('faces');
  const query = useGetFaceHealthQuery({ query: { modelId: FACE_MODEL_ID } }, usePolling(30_000));

  const linesOf = ({ twins, stale }: FaceHealth): Line[] => [
    { heading: t('health.twins'), hint: t(twins.length ? 'health.twinsHint' : 'health.noTwins') },
    ...twins.map(({ student, lookalikeName: name }) => ({
      student,
      note: name ? t('twin.like', { name }) : t('twin.flagged'),
      opens: 'StudentProfile' as const,
    })),
    { heading: t('health.stale'), hint: t(stale.length ? 'health.staleHint' : 'health.noStale') },
    ...stale.map(template => ({
      student: template.student,
      note: t(`health.staleNotes.${staleReason(template, FACE_MODEL_ID, serverNow()) ?? 'old'}`),
      opens: 'Enrolment' as const,
    })),
  ];

  const summaryOf = (health: FaceHealth) => (
    <Stack>
      <ThresholdCard health={health} />
      <Row wrap>
        <StatTile label={t('status.enrolled')} value={health.enrolled} tone="good" />
        <StatTile
          label={t('status.pending')}
          value={health.consented - health.enrolled}
          onPress={() => navigation.navigate('Students', { missing: 'face' })}
        />
        <StatTile
          label={t('status.none')}
          value={health.students - health.consented}
          onPress={() => navigation.navigate('Students', { missing: 'consent' })}
        />
      </Row>
      <Button
        icon={Camera}
        label={t('enrol.title')}
        onPress={() => navigation.navigate('Enrolment')}
      />
    </Stack>
  );

  const renderLine = ({ item }: { item: Line }) =>
    'heading' in item ? (
      <Stack gap="xs" style={styles.section}>
        <SectionHeading title={item.heading} />
        <Text muted>{item.hint}</Text>
      </Stack>
    ) : (
      <ListRow
        leading={<Avatar name={item.student.name} photoUrl={item.student.photoUrl} />}
        title={item.student.name}
        subtitle={`${item.student.className} · ${item.note}`}
        onPress={() => navigation.navigate(item.opens, { studentId: item.student.id })}
      />
    );

  return (
    <Page title={t('health.title')} body="fixed">
      <QueryView query={query}>
        {health => (
          <List
            data={linesOf(health)}
            keyExtractor={line => ('heading' in line ? line.heading : line.opens + line.student.id)}
            getItemType={line => ('heading' in line ? 'heading' : 'student')}
            ListHeaderComponent={summaryOf(health)}
            renderItem={renderLine}
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
