import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
