import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { SessionHistory } from '@/hooks/progress/useSessionHistory';
import { formatCount } from '@/utils/text/formatCount';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { SessionRow } from './SessionRow';

interface HistoryListProps {
  history: SessionHistory;
  /** YYYY-MM-DD. */
  today: string;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function HistoryList({ history, today, children }: HistoryListProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <FlashList
      data={history.sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} today={today} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {children}
          <AppText variant="heading" role="heading" style={styles.heading}>
            History
          </AppText>
        </>
      }
      ListFooterComponent={<HistoryFooter history={history} />}
      // Anchoring to the first row would scroll the map away whenever its detail panel opens.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: theme.sizes.screenMargin }}
    />
  );
}

function HistoryFooter({ history }: { history: SessionHistory }): ReactElement {
  const { status, unreadableCount, hasNextPage, loadNextPage } = history;
  return (
    <View style={styles.footer}>
      {unreadableCount > 0 && (
        <Notice
          message={`${formatCount(unreadableCount, 'practice session')} couldn’t be read. Restoring a backup in Settings may help.`}
        />
      )}
      {status === 'failed' && (
        <Notice tone="error" message="Couldn’t load your earlier sessions. Try again." />
      )}
      {hasNextPage && (
        <Button
          variant="secondary"
          label="Show earlier sessions"
          isLoading={status === 'loading'}
          onPress={loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: theme.spacing.xxl },
  footer: { gap: theme.spacing.md, paddingVertical: theme.spacing.lg },
}));
