import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

/** A small line of help, or of what is wrong. */
export function Note({ children, wrong, centred }: { children: string; wrong?: boolean; centred?: boolean }) {
  useAnnouncement(wrong ? children : undefined);
  return (
    <Text
      variant="caption"
      ink={wrong ? 'red' : 'quiet'}
      centred={centred}
      role={wrong ? 'alert' : undefined}
    >
      {children}
    </Text>
  );
}
