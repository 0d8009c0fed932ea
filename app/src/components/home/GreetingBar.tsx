import { useNavigation } from '@react-navigation/native';
import { Bell } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe, useOnline, useTimeFormat, useToday } from '../../hooks';
import { HEADER_TEXT_SCALE, spacing, useTheme } from '../../themes';
import { Avatar, IconButton, Row, Stack, Text, Touchable } from '..';
import { MessagesButton } from '../messages/MessagesButton';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_TEXT_SCALE };

export function GreetingBar() {
  const { t } = useTranslation(['common', 'account']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { name, photoUrl, roles, staff } = useMe();
  const online = useOnline();
  const today = useTimeFormat().day(useToday());
  const hasMessages = roles.some(role => ['parent', 'teacher', 'admin'].includes(role));
  return (
    <Row gap="none" style={[styles.bar, { borderColor: colors.raised }]}>
      <Touchable
        aria-label={t('account:home.openSettings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={name} photoUrl={photoUrl} status={online ? 'good' : 'neutral'} />
      </Touchable>
      <Stack grow gap="none">
        <Text variant="heading" role="heading" {...ONE_LINE}>
          {name}
        </Text>
        <Text variant="caption" muted {...ONE_LINE}>
          {staff ? `${today} · ${staff.schoolName}` : today}
        </Text>
      </Stack>
      <IconButton
        icon={Bell}
        label={t('tabs.Notices')}
        onPress={() => navigation.navigate('Notices')}
      />
      {hasMessages && <MessagesButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  avatar: { padding: 2, marginRight: spacing.sm },
});
