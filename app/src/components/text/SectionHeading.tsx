import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Button, type Action } from '../buttons/Button';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={[styles.row, !action && styles.alone]}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action && <Button variant="quiet" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  alone: { marginTop: spacing.sm },
});
