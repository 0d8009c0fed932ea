import { formatPhone } from '@school-safety/core/common';
import type { Visitor } from '@school-safety/core/visitors';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks';
import { attempt } from '../../services/feedback/toasts';
import { useCheckOutVisitorMutation } from '../../services/visitors/visitors-api';
import { Avatar, Banner, Button, Row, Sheet, Stack, Text } from '..';

export function PassSheet({ visitor, onClose }: { visitor: Visitor; onClose: () => void }) {
  const { t } = useTranslation(['safety', 'common']);
  const format = useTimeFormat();
  const [checkOut, { isLoading }] = useCheckOutVisitorMutation();
  const { id: visitorId, name, outAt } = visitor;
  const facts = [
    [t('visitors.purpose'), visitor.purpose],
    [t('visitors.host'), visitor.hostName],
    [t('visitors.cameIn'), format.dayAndTime(visitor.inAt)],
    ...(outAt ? [[t('visitors.wentOut'), format.dayAndTime(outAt)]] : []),
  ];

  async function closePass() {
    const saving = checkOut({ params: { visitorId } }).unwrap();
    if (await attempt(saving, t('visitors.checkedOut', { name }))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('visitors.pass')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:done')} onPress={onClose} />
          {!outAt && (
            <Button
              variant="secondary"
              label={t('visitors.checkOut')}
              busy={isLoading}
              onPress={closePass}
            />
          )}
        </>
      }
    >
      {visitor.flagged && <Banner tone="danger" message={t('problems.visitor_blocked')} />}
      <Row gap="lg">
        <Avatar name={name} photoUrl={visitor.photoUrl} size={96} />
        <Stack grow gap="none">
          <Text variant="title">{visitor.passCode}</Text>
          <Text variant="strong">{name}</Text>
          <Text muted>{formatPhone(visitor.phone)}</Text>
        </Stack>
      </Row>
      {facts.map(([label, value]) => (
        <Stack key={label} gap="none">
          <Text variant="caption" muted>
            {label}
          </Text>
          <Text>{value}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
