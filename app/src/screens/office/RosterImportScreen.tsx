import { BadgeCheck, Columns3, Eye, FileSpreadsheet, FolderOpen, Lock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, IconButton, ListRow, Page, Text } from '../../components';
import { ProgressBar } from '../../components/office/ProgressBar';
import { RosterPreviewList } from '../../components/office/RosterPreviewList';
import { useRosterImport } from '../../hooks/useRosterImport';
import { showToast } from '../../services/feedback/toasts';
import type { ScreenProps } from '../../types/navigation';

const GUIDE = [
  ['columns', Columns3],
  ['preview', Eye],
  ['confirm', BadgeCheck],
  ['privacy', Lock],
] as const;

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>) {
  const { t } = useTranslation('office');
  const { preview, progress, failure, ...roster } = useRosterImport(({ added, changed }) => {
    showToast({ tone: 'good', title: t('import.done', { added, changed }) });
    navigation.replace('ConfirmNumbers');
  });
  const toSave = preview ? preview.added + preview.changed : 0;
  const status = progress && t(`import.${progress.sent < 1 ? 'sending' : progress.step}`);

  const footer = (
    <>
      {failure && <Banner tone="danger" message={failure} />}
      {progress && status && (
        <>
          <Text variant="caption" muted centered aria-live="polite">
            {status}
          </Text>
          {/* The last fifth is the server's part, which ends in one step. */}
          <ProgressBar label={status} share={progress.sent * 0.8} />
        </>
      )}
      {toSave > 0 ? (
        <Button
          label={t('import.save', { count: toSave })}
          busy={!!progress}
          onPress={roster.save}
        />
      ) : (
        <Button
          icon={FileSpreadsheet}
          variant={preview ? 'secondary' : 'primary'}
          label={t(preview ? 'import.chooseAnother' : 'import.choose')}
          busy={!!progress}
          onPress={roster.chooseFile}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('import.title')}
      subtitle={roster.fileName}
      body={preview ? 'fixed' : 'scroll'}
      footer={footer}
      actions={
        toSave > 0 && (
          <IconButton
            icon={FolderOpen}
            label={t('import.chooseAnother')}
            disabled={!!progress}
            onPress={roster.chooseFile}
          />
        )
      }
    >
      {preview ? (
        <RosterPreviewList preview={preview} onMapColumn={roster.mapColumn} />
      ) : (
        <>
          <Text muted>{t('import.intro')}</Text>
          <Card rows>
            {GUIDE.map(([step, icon]) => (
              <ListRow
                key={step}
                icon={icon}
                title={t(`import.guide.${step}`)}
                subtitle={t(`import.guide.${step}Help`)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
