import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, ListRow, Page, SectionHeading, Stack } from '../../components';
import { useMe } from '../../hooks';
import { translate } from '../../i18n';
import { SHORTCUT_GROUPS } from '../../navigation/area';
import { shortcutsFor } from '../../navigation/registry';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = shortcutsFor(useMe());
  const groups = SHORTCUT_GROUPS.filter(group => shortcuts.some(entry => entry.group === group));
  return (
    <Page title={t('tabs.More')}>
      {groups.map(group => (
        <Stack key={group} gap="sm">
          <SectionHeading title={t(`groups.${group}`)} />
          <Card rows>
            {shortcuts
              .filter(entry => entry.group === group)
              .map(({ route, label, icon, tone }) => (
                <ListRow
                  key={label}
                  leading={<IconDisc icon={icon} tone={tone} />}
                  title={translate(label)}
                  onPress={() => navigation.dispatch(CommonActions.navigate(route))}
                />
              ))}
          </Card>
        </Stack>
      ))}
    </Page>
  );
}
