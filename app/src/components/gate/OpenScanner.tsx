import { useFocusEffect } from '@react-navigation/native';
import { DIRECTIONS } from '@school-safety/core/attendance';
import type { GateRoster } from '@school-safety/core/matching';
import type { Gate } from '@school-safety/core/schools';
import { Hand, History, Hourglass, Undo2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Chips, IconButton, Page, Row } from '..';
import { useGateDirection } from '../../hooks/useGateDirection';
import { useGateLink } from '../../hooks/useGateLink';
import { DIRECTION_ICONS } from '../../hooks/usePassingSummary';
import { useScanner } from '../../hooks/useScanner';
import { keepAwake } from '../../services/device/keep-awake';
import { canUndo, passingKey, type Passing } from '../../services/gate/passing';
import { radius, spacing } from '../../themes';
import { FaceScanCamera } from '../camera/FaceScanCamera';
import { SyncBadge } from '../sync/SyncBadge';
import { ChangeGateButton } from './GateChooser';
import { HeldPassing } from './HeldPassing';
import { ManualPickSheet } from './ManualPickSheet';
import { RecentSheet } from './RecentSheet';
import { ResultCard } from './ResultCard';
import { UndoSheet } from './UndoSheet';

interface OpenScannerProps {
  gate: Gate;
  roster: GateRoster;
}

export function OpenScanner({ gate, roster }: OpenScannerProps) {
  const { t } = useTranslation(['gate', 'common']);
  const { direction, switchTo } = useGateDirection(roster.calendar);
  const link = useGateLink(gate.id);
  const scanner = useScanner({ gateId: gate.id, type: direction }, roster.students);
  const { shown, held, pick } = scanner;
  const [showsRecent, setShowsRecent] = useState(false);
  const [undoing, setUndoing] = useState<Passing>();
  useFocusEffect(keepAwake);

  function overlay() {
    if (shown) {
      const together = scanner.passings.filter(({ notedAt }) => notedAt === shown.notedAt);
      return <ResultCard passing={shown} companions={together.length - 1} />;
    }
    if (scanner.isMatching) {
      return <Banner icon={Hourglass} message={t('matching')} />;
    }
    return (
      link !== 'good' && (
        <Banner tone="warning" title={t(`link.${link}`)} message={t('link.hint')} />
      )
    );
  }

  return (
    <Page
      title={t('common:tabs.Scanner')}
      subtitle={gate.name}
      body="fixed"
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon={History}
            label={t('recent.title')}
            onPress={() => setShowsRecent(true)}
          />
          <ChangeGateButton />
        </>
      }
      footer={
        !held && (
          <Row>
            <Button
              variant={link === 'good' ? 'secondary' : 'primary'}
              icon={Hand}
              label={t('pick.reasons.by_hand')}
              onPress={scanner.openPick}
              style={styles.fill}
            />
            {shown && canUndo(shown) && (
              <Button
                variant="secondary"
                icon={Undo2}
                label={t('undo.action')}
                onPress={() => setUndoing(shown)}
              />
            )}
          </Row>
        )
      }
    >
      {!held && (
        <Chips
          hideLabel
          label={t('direction.label')}
          layout="segments"
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`direction.${value}`),
            icon: DIRECTION_ICONS[value],
          }))}
          value={direction}
          onChange={switchTo}
        />
      )}
      <View style={styles.fill}>
        {/* It runs on under a question, so that it knows who has already been scanned. */}
        <View aria-hidden={!!held} style={[styles.fill, held && styles.unseen]}>
          <FaceScanCamera
            style={[styles.fill, styles.camera]}
            paused={Boolean(held || pick || undoing || showsRecent)}
            onScan={scanner.scan}
          >
            <View style={styles.overlay}>{!held && overlay()}</View>
          </FaceScanCamera>
        </View>
        {held && <HeldPassing key={passingKey(held)} passing={held} />}
      </View>

      {pick && (
        <ManualPickSheet
          visible={!held && !undoing && !showsRecent}
          request={pick}
          roster={roster}
          direction={direction}
          isLinkPoor={link !== 'good'}
          onLog={scanner.logPicked}
          onClose={scanner.closePick}
        />
      )}
      {showsRecent && (
        <RecentSheet
          passings={scanner.passings}
          onUndo={passing => {
            setShowsRecent(false);
            setUndoing(passing);
          }}
          onClose={() => setShowsRecent(false)}
        />
      )}
      {undoing && (
        <UndoSheet
          passing={undoing}
          onConfirm={() => scanner.undo(undoing)}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0 },
  camera: { borderRadius: radius.card },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: spacing.xs },
});
