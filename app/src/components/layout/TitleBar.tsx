import { useNavigation } from '@react-navigation/native';
import { ArrowLeft } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_TEXT_SCALE, sizes, spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
  /** Replaces going back to the previous screen. */
  onBack?: () => void;
}

export function TitleBar({
  title,
  subtitle,
  actions,
  onBack,
  isTab,
}: TitleBarProps & { isTab: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (!isTab && navigation.canGoBack() ? navigation.goBack : undefined);
  return (
    <View style={styles.bar}>
      {goBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
      <View style={[styles.titles, !goBack && styles.inset]}>
        {!!title && (
          <Text
            variant={isTab ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" muted numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.titleBar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
  inset: { paddingLeft: spacing.md },
});
