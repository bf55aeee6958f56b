import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import type { en } from '../../i18n/en';
import { SPACING } from '../../theme/metrics';
import { MessageCard } from '../ui/MessageCard';
import { Screen, useScreenContentStyle } from '../ui/Screen';

type FaultKind = keyof Pick<
  typeof en.recovery,
  'damaged' | 'newerSchema' | 'unavailable' | 'crash'
>;

/** A whole-screen explanation of `kind`, with `children` as its buttons. */
export function FaultMessage({ kind, children }: { kind: FaultKind; children: ReactNode }) {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const title = t(`recovery.${kind}.title`);
  useAnnouncement(title);
  return (
    <Screen>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <MessageCard icon="construct-outline" title={title} body={t(`recovery.${kind}.body`)}>
          {children}
        </MessageCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.xxxl },
});
