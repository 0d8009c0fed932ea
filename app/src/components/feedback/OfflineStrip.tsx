import { WifiOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { sizes, spacing, useTheme } from '../../themes';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

export function OfflineStrip() {
  const { t } = useTranslation();
  const { solid, onSolid } = useTheme().tones.warning;
  if (useOnline()) {
    return null;
  }
  return (
    <Row aria-live="polite" style={[styles.strip, { backgroundColor: solid }]}>
      <WifiOff size={sizes.smallIcon} color={onSolid} />
      <Text variant="badge" style={{ color: onSolid }}>
        {t('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { justifyContent: 'center', padding: spacing.xs } });
