import type { Direction, Question } from '@school-safety/core/attendance';
import { CircleAlert, CircleHelp, OctagonX } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '..';
import { useTimeFormat } from '../../hooks';
import { DIRECTION_ICONS } from '../../hooks/usePassingSummary';
import { passingDropped, passingSeen } from '../../redux/gate-slice';
import { useAppDispatch } from '../../redux/hooks';
import { answerQuestion, undoPassing } from '../../services/gate/gate-actions';
import type { Passing } from '../../services/gate/passing';
import { sizes, spacing, useTheme } from '../../themes';
import { Verdict, type VerdictProps } from './Verdict';

const ANSWERS: Record<Question, Direction[]> = {
  already_inside: ['exit'],
  no_entry: ['exit', 'entry'],
  already_left: ['entry'],
  handed_over: ['entry'],
};

interface HeldPassingProps {
  passing: Passing;
}

/** A question, a refusal or a stop. The scanner waits until the guard has dealt with it. */
export function HeldPassing({ passing }: HeldPassingProps) {
  const { t } = useTranslation(['gate', 'common']);
  const dispatch = useAppDispatch();
  const { time } = useTimeFormat();
  const [sending, setSending] = useState<Direction>();
  const { result } = passing;
  const markSeen = () => dispatch(passingSeen(passing));

  async function answer(direction: Direction) {
    setSending(direction);
    await dispatch(answerQuestion(passing, direction));
    setSending(undefined);
  }

  if (result.outcome === 'ask') {
    const { question, last } = result;
    return (
      <Panel
        passing={passing}
        tone="warning"
        icon={CircleHelp}
        title={t(`questions.${question}.title`)}
        message={[
          t(`questions.${question}.message`),
          last && t(`questions.last.${last.direction}`, { time: time(last.at) }),
        ]
          .filter(Boolean)
          .join(' ')}
      >
        {ANSWERS[question].map(direction => (
          <Button
            key={direction}
            variant="secondary"
            icon={DIRECTION_ICONS[direction]}
            label={t(`questions.answers.${direction}`)}
            busy={sending === direction}
            disabled={!!sending}
            onPress={() => answer(direction)}
          />
        ))}
        <Button
          variant="secondary"
          label={t('questions.answers.nothing')}
          disabled={!!sending}
          onPress={() => dispatch(passingDropped(passing))}
        />
      </Panel>
    );
  }
  if (result.outcome === 'rejected') {
    return (
      <Panel
        passing={passing}
        tone="danger"
        icon={CircleAlert}
        title={t('result.notLogged')}
        message={t(`gateRejections.${result.reason}`)}
      >
        <Button variant="secondary" label={t('common:continue')} onPress={markSeen} />
      </Panel>
    );
  }
  return (
    <Panel
      passing={passing}
      tone="danger"
      icon={OctagonX}
      title={t('stop.title')}
      message={t(result.outcome === 'queued' ? 'stop.offline' : 'stop.message')}
    >
      <Button label={t('stop.kept')} onPress={() => dispatch(undoPassing(passing))} />
      <Button variant="secondary" label={t('stop.gone')} onPress={markSeen} />
    </Panel>
  );
}

interface PanelProps extends HeldPassingProps, Omit<VerdictProps, 'person'> {
  children: ReactNode;
}

function Panel({ passing: { student }, children, ...verdict }: PanelProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      contentContainerStyle={styles.content}
    >
      <Verdict {...verdict} person={{ ...student, detail: student.className }} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Clear of a stop's toast above, and of a thumb on its way to "Pick by hand" below.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: sizes.tabBarRise + spacing.md,
  },
});
