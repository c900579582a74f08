import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useCurrentDate } from '@/hooks/shell/useCurrentDate';
import { canEditIdea } from '@/utils/entitlement/accessPolicy';
import { describeIdea } from '@/utils/ideas/ideaText';
import type { IdeaSummary } from '@/utils/ideas/types';

import { Divider } from '../ui/Divider';
import { IdeaRow } from './IdeaRow';
import { IdeaSheet, type IdeaSheetPage } from './IdeaSheet';

/** Anchoring would keep a new idea hidden above the first row. */
const SCROLL_ANCHORING = { disabled: true };

interface IdeaListProps {
  ideas: readonly IdeaSummary[];
  /** Scrolls with the list, so that it cannot crowd the rows out at large text sizes. */
  header: ReactElement;
}

export function IdeaList({ ideas, header }: IdeaListProps): ReactElement {
  const { theme } = useUnistyles();
  const router = useRouter();
  const isPro = useIsPro();
  const now = useCurrentDate();
  const [sheet, setSheet] = useState<{ idea: IdeaSummary; page: IdeaSheetPage } | null>(null);

  return (
    <>
      <FlashList
        data={ideas}
        keyExtractor={(idea) => idea.scoreId}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ gap: theme.spacing.md }}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        showsVerticalScrollIndicator={false}
        // The key stops a recycled cell from staying swiped open.
        renderItem={({ item: idea }) => (
          <IdeaRow
            key={idea.scoreId}
            idea={idea}
            subtitle={describeIdea(idea, now)}
            canEdit={canEditIdea(idea, isPro)}
            onPress={() => router.navigate(`/practice/${idea.scoreId}`)}
            onOpenSheet={(page) => setSheet({ idea, page })}
          />
        )}
      />
      {sheet && (
        <IdeaSheet
          idea={sheet.idea}
          initialPage={sheet.page}
          canEdit={canEditIdea(sheet.idea, isPro)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
