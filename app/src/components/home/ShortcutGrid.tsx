import { CommonActions, useNavigation } from '@react-navigation/native';
import { LayoutGrid } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLargeText, useMe } from '../../hooks';
import { translate } from '../../i18n';
import type { Shortcut } from '../../navigation/area';
import { shortcutsFor } from '../../navigation/registry';
import { tabsFor } from '../../navigation/tabs';
import { spacing } from '../../themes';
import { Card, IconDisc, ListRow, Row, SectionHeading, Text } from '..';

const MORE: Omit<Shortcut, 'group'> = { route: 'More', label: 'tabs.More', icon: LayoutGrid };

export function ShortcutGrid() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useMe();
  const wide = useLargeText();
  const tabs: string[] = tabsFor(user);
  const onHome = shortcutsFor(user).filter(({ onHomeFor }) =>
    onHomeFor?.some(role => user.roles.includes(role)),
  );
  const tiles = [...onHome, MORE].filter(({ route }) => !tabs.includes(route));
  if (tiles.length === 0) {
    return null;
  }
  const open = (route: string) => () => navigation.dispatch(CommonActions.navigate(route));
  // Too few to fill a row of tiles.
  if (tiles.length < 3) {
    return (
      <Card rows>
        {tiles.map(({ route, label, icon, tone }) => (
          <ListRow
            key={label}
            leading={<IconDisc icon={icon} tone={tone} />}
            title={translate(label)}
            onPress={open(route)}
          />
        ))}
      </Card>
    );
  }
  return (
    <>
      <SectionHeading title={t('home.shortcuts')} />
      <Row wrap>
        {tiles.map(({ route, label, icon, tone }) => (
          <Card
            key={label}
            onPress={open(route)}
            style={[styles.tile, wide ? styles.half : styles.third]}
          >
            <IconDisc icon={icon} tone={tone} />
            <Text variant="caption" centered>
              {translate(label)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  third: { flexBasis: '30%', maxWidth: '32.5%' },
  half: { flexBasis: '45%', maxWidth: '49%' },
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
