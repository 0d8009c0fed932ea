import { tokenInQr } from '@school-safety/core/pickup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CodeField } from '../..';
import type { PickupDesk } from '../../../hooks/usePickupDesk';
import { radius, sizes, spacing } from '../../../themes';
import { FaceScanCamera } from '../../camera/FaceScanCamera';
import { QrCamera } from '../../camera/QrCamera';
import { GateListPane } from './GateListPane';

export const PROOF_WAYS = ['qr', 'digits', 'face', 'list'] as const;
export type ProofWay = (typeof PROOF_WAYS)[number];

interface ProofPaneProps {
  way: ProofWay;
  desk: PickupDesk;
  onBrowse: (isBrowsing: boolean) => void;
}

export function ProofPane({ way, desk, onBrowse }: ProofPaneProps) {
  const paused = desk.step.name !== 'ready';

  function readQr(text: string) {
    const token = tokenInQr(text);
    return token ? desk.verify({ method: 'qr', token }) : desk.fail('not_a_pickup_qr');
  }

  if (way === 'list') {
    return <GateListPane onPick={desk.pick} onBrowse={onBrowse} />;
  }
  if (way === 'digits') {
    // Mounted afresh for each try, so the boxes are empty and the keypad is up.
    return paused ? null : (
      <Digits onFilled={digits => desk.verify({ method: 'digits', digits })} />
    );
  }
  return (
    <View style={styles.camera}>
      {way === 'qr' ? (
        <QrCamera paused={paused} onCode={readQr} />
      ) : (
        <FaceScanCamera paused={paused} onScan={face => desk.verify({ method: 'face', ...face })} />
      )}
    </View>
  );
}

function Digits({ onFilled }: { onFilled: (digits: string) => void }) {
  const { t } = useTranslation('pickup');
  const [digits, setDigits] = useState('');
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <CodeField
        label={t('code.title')}
        hint={t('verify.digitsHint')}
        value={digits}
        onChange={setDigits}
        onFilled={onFilled}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    marginBottom: sizes.tabBarRise + spacing.sm,
  },
});
