import type { ReactElement } from 'react';

import { EmptyIdeas } from '@/components/ideas/EmptyIdeas';
import { IdeaList } from '@/components/ideas/IdeaList';
import { NewIdeaActions } from '@/components/ideas/NewIdeaActions';
import { QuotaNotice } from '@/components/ideas/QuotaNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ErrorState, LoadingState } from '@/components/ui/StateMessage';
import { useImportQuota } from '@/hooks/entitlement/useImportQuota';
import { useIdeas } from '@/hooks/ideas/useIdeas';
import { formatImportQuota } from '@/utils/ideas/ideaText';
import { formatCount } from '@/utils/text/formatCount';

export default function IdeasScreen(): ReactElement {
  const state = useIdeas();
  const { remainingImportCount, canImport } = useImportQuota();
  const { values: ideas, unreadableCount } =
    state.status === 'loaded' ? state.value : { values: [], unreadableCount: 0 };

  const hasFailed = state.status === 'failed' || (ideas.length === 0 && unreadableCount > 0);

  const notices = (
    <>
      {!canImport && <QuotaNotice />}
      {unreadableCount > 0 && !hasFailed && (
        <Notice
          tone="error"
          message={`Couldn’t open ${formatCount(unreadableCount, 'saved idea')}.`}
          action={{ label: 'Try again', onPress: state.retry }}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={ideas.length === 0}
      header={<ScreenHeader title="My ideas" subtitle={formatImportQuota(remainingImportCount)} />}
      footer={<NewIdeaActions />}
    >
      {ideas.length === 0 && notices}
      {state.status === 'loading' && <LoadingState label="Opening your ideas" />}
      {hasFailed && <ErrorState title="Couldn’t open your ideas" onRetry={state.retry} />}
      {state.status === 'loaded' &&
        !hasFailed &&
        (ideas.length > 0 ? <IdeaList ideas={ideas} header={notices} /> : <EmptyIdeas />)}
    </Screen>
  );
}
