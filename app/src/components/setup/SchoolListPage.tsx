import type { School } from '@school-safety/core/schools';
import { Plus, type LucideIcon } from 'lucide-react-native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSchoolQuery } from '../../services/schools/schools-api';
import { Button, Card, EmptyState, ListRow, Page, QueryView, Text } from '..';

export interface EditorProps<Item> {
  school: School;
  /** Undefined for a new one. */
  item: Item | undefined;
  onClose: () => void;
}

type Kind = 'gates' | 'classes' | 'batches';

interface SchoolListPageProps<K extends Kind> {
  kind: K;
  icon: LucideIcon;
  describe: (item: School[K][number], school: School) => string;
  editor: ComponentType<EditorProps<School[K][number]>>;
}

/** One of a school's short lists, with a sheet to add or change an entry. */
export function SchoolListPage<K extends Kind>({
  kind,
  icon,
  describe,
  editor: Editor,
}: SchoolListPageProps<K>) {
  const { t } = useTranslation('setup');
  const query = useGetSchoolQuery();
  const [editing, setEditing] = useState<{ item?: School[K][number] }>();
  const texts: Kind = kind;
  return (
    <Page
      title={t(`${texts}.title`)}
      footer={
        <Button
          icon={Plus}
          label={t(`${texts}.add`)}
          disabled={!query.data}
          onPress={() => setEditing({})}
        />
      }
    >
      <QueryView
        query={query}
        isEmpty={school => school[kind].length === 0}
        empty={<EmptyState icon={icon} title={t('noneYet')} message={t(`${texts}.about`)} />}
      >
        {school => (
          <>
            <Card rows>
              {school[kind].map(item => (
                <ListRow
                  key={item.id}
                  icon={icon}
                  title={item.name}
                  subtitle={describe(item, school)}
                  onPress={() => setEditing({ item })}
                />
              ))}
            </Card>
            <Text variant="caption" muted>
              {t(`${texts}.about`)}
            </Text>
          </>
        )}
      </QueryView>
      {editing && query.data && (
        <Editor school={query.data} item={editing.item} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
