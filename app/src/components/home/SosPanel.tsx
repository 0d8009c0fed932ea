import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks';
import { radius, spacing, useTheme } from '../../themes';
import { Card, EmergencyCallButton, Row, Stack, Text, Touchable } from '..';

export function SosPanel() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { solid, onSolid, tint } = useTheme().tones.danger;
  const stacked = useLargeText();
  const Layout = stacked ? Stack : Row;
  return (
    <Card>
      <Layout gap="lg">
        <Touchable
          aria-label={t('home.sos')}
          onPress={() => navigation.navigate('Sos')}
          style={[styles.halo, { backgroundColor: tint }]}
        >
          <View style={[styles.button, { backgroundColor: solid }]}>
            <Text variant="title" allowFontScaling={false} style={{ color: onSolid }}>
              {t('common:sos')}
            </Text>
          </View>
        </Touchable>
        <Stack grow={!stacked} gap="sm">
          <View>
            <Text variant="heading">{t('home.sosTitle')}</Text>
            <Text variant="caption" muted>
              {t('home.sosHint')}
            </Text>
          </View>
          <Row>
            <EmergencyCallButton compact />
          </Row>
        </Stack>
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: spacing.sm, borderRadius: radius.pill },
  button: {
    width: 100,
    height: 100,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
