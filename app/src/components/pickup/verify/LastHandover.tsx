import { SECOND } from '@school-safety/core/common';
import type { HandedOver } from '@school-safety/core/pickup';
import { CircleCheck, Undo2 } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, Row, Sheet, Stack, Text } from '../..';
import { useTimeFormat } from '../../../hooks';
import { radius, spacing, useTheme } from '../../../themes';
import { UndoSheet } from '../UndoSheet';

/** Left green, it would pass for the approval of the next person, whose code was not read. */
const GREEN_FOR = 8 * SECOND;

/**
 * Stays until the next scan and needs no tap, so the queue keeps moving. It is one strip however
 * many siblings went, which leaves room for the camera.
 */
export function LastHandover({ handover: { at, collector, children } }: { handover: HandedOver }) {
  const { t } = useTranslation('pickup');
  const { time } = useTimeFormat();
  const { colors, tones } = useTheme();
  const [isNew, setIsNew] = useState(true);
  const [backgroundColor, color] = isNew
    ? [tones.good.solid, tones.good.onSolid]
    : [colors.raised, colors.text];
  const [standing, setStanding] = useState(children);
  const [undoing, setUndoing] = useState<HandedOver['children'][number] | 'asking'>();
  const close = () => setUndoing(undefined);
  const names = standing.map(child => child.name).join(', ');

  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), GREEN_FOR);
    return () => clearTimeout(timer);
  }, []);

  if (standing.length === 0) {
    return null;
  }
  return (
    <>
      <Row role="status" style={[styles.strip, { backgroundColor }]}>
        <CircleCheck size={28} color={color} />
        <Stack grow gap="none">
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.2} style={{ color }}>
            {names}
          </Text>
          <Text variant="strong" maxFontSizeMultiplier={1.2} style={{ color }}>
            {t('handedTo', { name: collector.name, time: time(at) })}
          </Text>
        </Stack>
        <IconButton
          filled
          icon={Undo2}
          label={`${t('undo.action')}: ${names}`}
          onPress={() => setUndoing(standing.length > 1 ? 'asking' : standing[0])}
        />
      </Row>
      <Sheet visible={undoing === 'asking'} title={t('undo.title')} onClose={close}>
        {standing.map(child => (
          <ListRow
            key={child.studentId}
            icon={Undo2}
            title={child.name}
            onPress={() => setUndoing(child)}
          />
        ))}
      </Sheet>
      {typeof undoing === 'object' && (
        <UndoSheet
          {...undoing}
          onUndone={() => setStanding(standing.filter(child => child !== undoing))}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ strip: { padding: spacing.md, borderRadius: radius.card } });
