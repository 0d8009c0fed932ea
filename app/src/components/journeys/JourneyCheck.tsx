import { SECOND } from '@school-safety/core/common';
import type { Journey } from '@school-safety/core/journeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks';
import { navigationRef } from '../../navigation/navigation-ref';
import { attempt } from '../../services/feedback/toasts';
import { useConfirmJourneyMutation, useJourneysQuery } from '../../services/safety/journeys-api';
import { Banner, Button, Sheet, Text } from '..';

interface JourneyCheckProps {
  journeyId: string;
  check: NonNullable<Journey['check']>;
}

export function JourneyCheck({ journeyId, check }: JourneyCheckProps) {
  const { t } = useTranslation('safety');
  const [confirm, { isLoading }] = useConfirmJourneyMutation();
  const left = Date.parse(check.confirmBy) - useNow(SECOND).getTime();
  return (
    <>
      <Banner tone="warning" message={t(`journey.concerns.${check.concern}`)} />
      <Text variant="heading" centered>
        {t('journey.sosIn', { seconds: Math.max(0, Math.ceil(left / SECOND)) })}
      </Text>
      <Button
        label={t('journey.ok')}
        busy={isLoading}
        onPress={() => attempt(confirm({ params: { journeyId } }).unwrap())}
      />
    </>
  );
}

/** Puts the question over whatever screen is open. */
export function JourneyCheckTask() {
  const { t } = useTranslation('safety');
  const journey = useJourneysQuery().data?.journeys.find(({ mine }) => mine);
  const [putAside, setPutAside] = useState<string>();
  const check = journey?.check;
  if (!check || check.confirmBy === putAside) {
    return null;
  }
  const close = () => setPutAside(check.confirmBy);
  function callForHelp() {
    close();
    navigationRef.navigate('Sos');
  }
  return (
    <Sheet title={t('journey.question')} onClose={close}>
      <JourneyCheck journeyId={journey.id} check={check} />
      <Button variant="danger" label={t('journey.needHelp')} onPress={callForHelp} />
    </Sheet>
  );
}
