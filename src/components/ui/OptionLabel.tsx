import { Column } from './Stack';
import { Text } from './Text';

/** The text of a choice. It may be the user's own, so its length is limited. */
export function OptionLabel({ label, detail }: { label: string; detail?: string | null }) {
  return (
    <Column isFlexible>
      <Text variant="strong" numberOfLines={2}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
