import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { layout } from './layout';
import { Note } from './Note';
import { Text } from './Text';

export interface FieldProps extends Omit<InputProps, 'wrong'> {
  hint?: string;
  error?: string | false;
}

export function Field({ hint, error, ...input }: FieldProps) {
  const note = error || hint;
  return (
    <View style={layout.tight}>
      <Text variant="label">{input.label}</Text>
      <Input wrong={Boolean(error)} accessibilityHint={note} {...input} />
      {note ? <Note wrong={Boolean(error)}>{note}</Note> : null}
    </View>
  );
}
