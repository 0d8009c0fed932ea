import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Button } from './Button';

/** For the screens of a first sign-in, which come before the tab bar and its SOS. */
export function SosButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      compact
      variant="danger"
      label={t('sos')}
      onPress={() => navigate('Sos')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.md } });
