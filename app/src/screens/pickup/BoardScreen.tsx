import { DoorOpen, ShieldCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Page, QueryView, SectionHeading } from '../../components';
import { AttentionCard } from '../../components/pickup/board/AttentionCard';
import { BatchCard } from '../../components/pickup/board/BatchCard';
import { ClassChildren } from '../../components/pickup/board/ClassChildren';
import { EarlyRequestCard } from '../../components/pickup/board/EarlyRequestCard';
import { useMe, useTimeFormat } from '../../hooks';
import { useBoard } from '../../hooks/useBoard';
import type { ScreenProps } from '../../types/navigation';

export function BoardScreen({ navigation }: ScreenProps<'Board'>) {
  const { t } = useTranslation('pickup');
  const format = useTimeFormat();
  const isAdmin = useMe().staff?.role === 'admin';
  const { query, opened, pupils, toggle, openClass } = useBoard();
  return (
    <Page
      title={t('board.title')}
      subtitle={query.currentData && format.day(query.currentData.day)}
      actions={
        isAdmin && (
          <IconButton
            icon={ShieldCheck}
            label={t('verify.title')}
            onPress={() => navigation.navigate('VerifyPickup')}
          />
        )
      }
    >
      <QueryView
        query={query}
        isEmpty={board => board.batches.length === 0}
        empty={
          <EmptyState icon={DoorOpen} title={t('board.empty')} message={t('board.emptyMessage')} />
        }
      >
        {({ batches, attention, moreAttention, earlyRequests }) => (
          <>
            {earlyRequests.length > 0 && <SectionHeading title={t('early.requests')} />}
            {earlyRequests.map(request => (
              <EarlyRequestCard key={request.id} request={request} />
            ))}
            {attention.length > 0 && (
              <AttentionCard attention={attention} moreAttention={moreAttention} />
            )}
            {batches.map(batch => (
              <BatchCard key={batch.id} batch={batch} onToggle={() => toggle(batch)}>
                {opened?.batchId === batch.id && (
                  <ClassChildren
                    classes={batch.classes}
                    classId={opened.classId}
                    pupils={pupils}
                    onChangeClass={openClass}
                  />
                )}
              </BatchCard>
            ))}
          </>
        )}
      </QueryView>
    </Page>
  );
}
