import { DoorOpen, MapPin } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, OptionSheet, QueryView, SectionHeading } from '..';
import { useChosenGate } from '../../hooks/useChosenGate';

/** The body of a page that cannot start until the guard says where they stand. */
export function GateChooser() {
  const { t } = useTranslation('gate');
  const { school, choose } = useChosenGate();
  return (
    <QueryView query={school}>
      {({ gates }) => (
        <>
          <SectionHeading title={t('whichGate')} />
          <Card rows>
            {gates.map(({ id, name }) => (
              <ListRow key={id} icon={DoorOpen} title={name} onPress={() => choose(id)} />
            ))}
          </Card>
        </>
      )}
    </QueryView>
  );
}

/** For a title bar. A school with one gate has nothing to change. */
export function ChangeGateButton() {
  const { t } = useTranslation('gate');
  const { gates, gate, choose } = useChosenGate();
  const [open, setOpen] = useState(false);
  if (gates.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton icon={MapPin} label={t('changeGate')} onPress={() => setOpen(true)} />
      <OptionSheet
        visible={open}
        title={t('whichGate')}
        options={gates.map(({ id, name }) => ({ value: id, label: name }))}
        value={gate?.id}
        onChange={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
