import { useTranslation } from 'react-i18next';
import { Sheet, Stack, Text } from '..';

const TOPICS = ['account', 'school', 'face', 'location', 'sharing', 'keeping', 'rights'] as const;

export function PrivacyNoticeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('privacy');
  return (
    <Sheet title={t('notice.title')} onClose={onClose}>
      {TOPICS.map(topic => (
        <Stack key={topic} gap="xs">
          <Text variant="strong">{t(`notice.${topic}.heading`)}</Text>
          <Text muted>{t(`notice.${topic}.text`)}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
