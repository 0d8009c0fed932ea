import { Eye, Hand, Lock, ScanFace, Trash2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '..';
import { sizes, useTheme } from '../../themes';

const POINTS = [
  ['purpose', ScanFace],
  ['kept', Lock],
  ['seen', Eye],
  ['optional', Hand],
  ['withdrawal', Trash2],
] as const;

interface ConsentNoticeProps {
  whose: 'child' | 'own';
}

/** A change to this wording needs a new CONSENT_NOTICE_VERSION. */
export function ConsentNotice({ whose }: ConsentNoticeProps) {
  const { t } = useTranslation('faces');
  const color = useTheme().tones.good.text;
  return (
    <Stack>
      {POINTS.map(([point, Icon]) => (
        <Row key={point} gap="md" style={styles.point}>
          <Icon size={sizes.icon} color={color} style={styles.icon} />
          <Text>{t(`notice.${whose}.${point}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, icon: { flexShrink: 0 } });
