import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LeaveGuard, Page } from '..';
import { DiscardSheet } from '../sheets/DiscardSheet';

interface EnrolmentPageProps {
  title: string;
  subtitle?: string;
  hasUnsavedPhotos: boolean;
  onBack?: () => void;
  onSkip?: () => void;
  children: ReactNode;
}

/** Asks before any way out that would lose photos. */
export function EnrolmentPage({ hasUnsavedPhotos, onBack, onSkip, ...page }: EnrolmentPageProps) {
  const { t } = useTranslation('faces');
  const [leaving, setLeaving] = useState<{ go: () => void }>();
  const guarded = (go: () => void) => () => (hasUnsavedPhotos ? setLeaving({ go }) : go());
  return (
    <>
      <Page
        {...page}
        onBack={onBack && guarded(onBack)}
        actions={
          onSkip && (
            <Button compact variant="quiet" label={t('enrol.skip')} onPress={guarded(onSkip)} />
          )
        }
      />
      <LeaveGuard when={hasUnsavedPhotos} />
      {leaving && <DiscardSheet onDiscard={leaving.go} onClose={() => setLeaving(undefined)} />}
    </>
  );
}
