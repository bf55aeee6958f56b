import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../modules/text/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The layout of a row inside a `ListCard` or `CardSegment`. */
export const { listRow: LIST_ROW_STYLE } = StyleSheet.create({
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});

type RowContent = { title: string; detail?: string; icon?: IconName; isDestructive?: boolean };

function RowLabel({ title, detail, icon, isDestructive }: RowContent): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Column isFlexible>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="mutedText">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

/** A muted line, such as the only row of an empty list. */
export function NoteRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={LIST_ROW_STYLE}>
      <Icon name={icon} size={20} color="mutedText" />
      <Text variant="smallBody" color="mutedText">
        {text}
      </Text>
    </View>
  );
}

/** A row of information, without an action. */
export function InfoRow(content: RowContent) {
  return (
    <View accessible style={LIST_ROW_STYLE}>
      <RowLabel {...content} />
    </View>
  );
}

type ActionRowProps = RowContent & {
  trailingIcon?: IconName | null;
  isExpanded?: boolean;
  onPress(): void;
};

export function ActionRow({
  trailingIcon = 'chevron-forward',
  isExpanded,
  onPress,
  ...content
}: ActionRowProps) {
  return (
    <Touchable
      label={joinDetails(content.title, content.detail)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={LIST_ROW_STYLE}
    >
      <RowLabel {...content} />
      {trailingIcon && <Icon name={trailingIcon} size={20} color="mutedText" />}
    </Touchable>
  );
}

type SwitchRowProps = RowContent & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={content.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={LIST_ROW_STYLE}
    >
      <RowLabel {...content} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.switchTrack },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.inverseText },
}));
