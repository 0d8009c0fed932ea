import { qrTextOf, type OwnPickup } from '@school-safety/core/pickup';
import { CircleAlert, CircleCheck, QrCode, RefreshCw } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner, Button, EmptyState, Spinner, Stack, Text } from '../..';
import { useOnline, useTimeFormat } from '../../../hooks';
import { useOwnCode } from '../../../hooks/useOwnCode';
import { describeError } from '../../../services/api';
import { radius } from '../../../themes';

const QR_SIZE = 216;
const QR_MARGIN = 24;

export function CodeCard({ pickup }: { pickup: OwnPickup }) {
  const { t } = useTranslation('pickup');
  const { name, state } = pickup;
  const format = useTimeFormat(pickup.timeZone);
  const online = useOnline();
  const { code, collected, isToday, error, busy, renew } = useOwnCode(pickup);
  const failure = !!error && <Banner tone="danger" message={describeError(error)} />;

  if (collected) {
    const isVerified = state === 'handed_over';
    return (
      <EmptyState
        icon={isVerified ? CircleCheck : CircleAlert}
        tone={isVerified ? 'good' : 'danger'}
        title={t(isVerified ? 'code.collected' : 'code.incident', { name })}
      />
    );
  }
  if (!code) {
    return busy ? (
      <Spinner />
    ) : (
      <>
        {failure}
        <EmptyState
          icon={QrCode}
          title={t('code.none')}
          message={t(online ? 'code.noneMessage' : 'code.noneOffline')}
          action={{ label: t('code.renew'), icon: RefreshCw, onPress: renew }}
        />
      </>
    );
  }
  return (
    <>
      {isToday && <PickupProgress pickup={pickup} />}
      <Stack gap="none" style={styles.centre}>
        {/* Black on white in either theme: scanners expect it. */}
        <View accessible role="img" aria-label={t('code.qr')} style={styles.qr}>
          <QRCode value={qrTextOf(code.token)} size={QR_SIZE} quietZone={QR_MARGIN} ecl="Q" />
        </View>
        <Text
          variant="display"
          testID="pickup-digits"
          accessibilityLabel={[...code.digits].join(' ')}
          style={styles.digits}
        >
          {code.digits.slice(0, 3)} {code.digits.slice(3)}
        </Text>
        <Text muted centered>
          {t('code.validUntil', { time: format.time(code.expiresAt) })}
        </Text>
      </Stack>
      {failure}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('code.renew')}
        busy={busy}
        onPress={renew}
      />
      <Text variant="caption" muted centered>
        {t('code.hint')}
      </Text>
    </>
  );
}

function PickupProgress({ pickup: { name, state, releaseTime, timeZone } }: { pickup: OwnPickup }) {
  const { t } = useTranslation('pickup');
  const time = useTimeFormat(timeZone).clockTime(releaseTime);
  if (state === 'rejected') {
    return <Banner tone="warning" message={t('code.held', { name })} />;
  }
  return state === 'waiting' ? (
    <Banner message={t('code.releasedAt', { name, time })} />
  ) : (
    <Banner tone="good" message={t('code.ready', { name })} />
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center' },
  qr: { borderRadius: radius.card, overflow: 'hidden' },
  digits: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
});
