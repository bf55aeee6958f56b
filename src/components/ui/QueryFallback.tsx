import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { MessageCard } from './MessageCard';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';
import { Column } from './Stack';

type QueryStatus = Pick<UseQueryResult, 'isError'> & { refetch(): unknown };

type QueryFallbackProps = { query: QueryStatus; rowCount?: number };

/** Stands in for content that `query` has not delivered: its error with Retry, or skeleton rows. */
export function QueryFallback({ query, rowCount = 1 }: QueryFallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(query.isError ? t('common.loadFailedTitle') : null);
  if (query.isError) {
    return (
      <MessageCard
        icon="refresh-outline"
        title={t('common.loadFailedTitle')}
        body={t('common.loadFailedBody')}
      >
        <Button label={t('common.retry')} onPress={query.refetch} />
      </MessageCard>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: rowCount }, (_row, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <Column gap="sm" isFlexible>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

export function FallbackScreen({ header, query }: { header: ReactNode; query: QueryStatus }) {
  return (
    <Screen header={header}>
      <ScreenScroll>
        <QueryFallback query={query} rowCount={4} />
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  tile: { width: 56, height: 56, borderRadius: RADIUS.tile, backgroundColor: palette.border },
  line: { width: '70%', height: 12, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  shortLine: { width: '40%' },
}));
