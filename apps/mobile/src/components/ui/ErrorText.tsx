import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Text role="alert" size="label" color="danger">
      {children}
    </Text>
  );
}
