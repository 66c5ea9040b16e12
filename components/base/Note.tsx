import { Text } from './Text';

/** A small line of help, or of what is wrong. */
export function Note({ children, wrong, centred }: { children: string; wrong?: boolean; centred?: boolean }) {
  return (
    <Text
      variant="caption"
      ink={wrong ? 'red' : 'quiet'}
      centred={centred}
      role={wrong ? 'alert' : undefined}
      aria-live={wrong ? 'polite' : undefined}
    >
      {children}
    </Text>
  );
}
