import type { Guardianship, GuardianshipKind } from '@school-safety/core/guardians';
import { Plus } from 'lucide-react-native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryView, SectionHeading, Text } from '..';
import { useGuardianshipsQuery } from '../../services/people/people-api';
import { BlocksSection } from './BlocksSection';
import { CollectorSheet } from './CollectorSheet';
import { GuardianSheet } from './GuardianSheet';
import { ListedPersonCard } from './ListedPersonCard';
import { ListedPersonSheet } from './ListedPersonSheet';

type Opened = { viewing: string } | { editing: GuardianshipKind; person?: Guardianship };

/** Who may collect a child, with the changes that the reader may make. */
export function ListSections({ studentId }: { studentId: string }) {
  const { t } = useTranslation('people');
  const query = useGuardianshipsQuery({ params: { studentId } });
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);

  return (
    <QueryView query={query}>
      {list => {
        const isAdmin = list.seenAs === 'admin';
        const manages = { guardian: isAdmin, collector: list.seenAs !== 'teacher' };
        const viewed = list.people.find(
          ({ id }) => opened && 'viewing' in opened && id === opened.viewing,
        );
        const form = opened && 'editing' in opened ? opened : undefined;
        const Form = form?.editing === 'guardian' ? GuardianSheet : CollectorSheet;
        return (
          <>
            {list.gatesBehind.length > 0 && (
              <Banner
                tone="warning"
                message={t('list.gatesBehind', { gates: list.gatesBehind.join(', ') })}
              />
            )}
            {(['guardian', 'collector'] as const).map(kind => {
              const people = list.people.filter(person => person.kind === kind);
              return (
                <Fragment key={kind}>
                  <SectionHeading title={t(`list.${kind}.heading`)} />
                  {people.length === 0 && <Text muted>{t(`list.${kind}.none`)}</Text>}
                  {people.map(person => (
                    <ListedPersonCard
                      key={person.id}
                      person={person}
                      onPress={() => setOpened({ viewing: person.id })}
                    />
                  ))}
                  {manages[kind] && (
                    <Button
                      variant="secondary"
                      icon={Plus}
                      label={t(`list.${kind}.add`)}
                      onPress={() => setOpened({ editing: kind })}
                    />
                  )}
                </Fragment>
              );
            })}
            {isAdmin && <BlocksSection studentId={studentId} list={list} />}
            {viewed && (
              <ListedPersonSheet
                person={viewed}
                isAdmin={isAdmin}
                canManage={manages[viewed.kind]}
                onEdit={() => setOpened({ editing: viewed.kind, person: viewed })}
                onClose={close}
              />
            )}
            {form && (
              <Form studentId={studentId} person={form.person} today={list.today} onClose={close} />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
