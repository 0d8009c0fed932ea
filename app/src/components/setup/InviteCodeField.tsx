import { KeyRound } from 'lucide-react-native';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { FormText } from '..';

interface InviteCodeFieldProps<Values extends { code: string }> {
  control: Control<Values, unknown, FieldValues>;
  label: string;
  hint?: string;
}

export function InviteCodeField<Values extends { code: string }>(
  props: InviteCodeFieldProps<Values>,
) {
  return (
    <FormText
      {...props}
      name={'code' as Path<Values>}
      icon={KeyRound}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
