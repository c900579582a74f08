import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatPitchClass, formatSpokenName } from '@/utils/music/spelling';
import type { FaultGroup } from '@/utils/summary/faultGroups';
import { describeFaultGroup } from '@/utils/summary/faultText';
import type { SessionReview } from '@/utils/summary/sessionReview';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow, RowContent } from '../ui/ListRow';
import { TextLink } from '../ui/TextLink';

/** A player can work on only a few things at once. */
export const MAIN_FAULT_COUNT = 3;
const PAGE_SIZE = 10;

interface NotesToRepeatProps {
  review: SessionReview;
  groups: readonly FaultGroup[];
  onGroupPress: (group: FaultGroup) => void;
}

export function NotesToRepeat({ review, groups, onGroupPress }: NotesToRepeatProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(MAIN_FAULT_COUNT);
  const nextCount = Math.min(PAGE_SIZE, groups.length - visibleCount);
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Notes to repeat
      </AppText>
      {groups.slice(0, visibleCount).map((group, index) => (
        <Fragment key={`${group.fault}-${group.results[0].noteIndex}`}>
          {index > 0 && <Divider />}
          <FaultRow review={review} group={group} onPress={() => onGroupPress(group)} />
        </Fragment>
      ))}
      {nextCount > 0 && (
        <>
          <Divider />
          <TextLink
            label={`Show ${nextCount} more`}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        </>
      )}
    </Card>
  );
}

interface FaultRowProps {
  review: SessionReview;
  group: FaultGroup;
  onPress: () => void;
}

function FaultRow({ review, group, onPress }: FaultRowProps): ReactElement {
  const { title, advice, amount } = describeFaultGroup(group, review);
  const content = {
    title,
    subtitle: advice,
    leading: (
      <AppText variant="subheading" style={styles.noteName}>
        {formatPitchClass(group.spelling)}
      </AppText>
    ),
    trailing: (
      <AppText variant="captionStrong" color="offPitchText" isTabular>
        {amount}
      </AppText>
    ),
  };
  const label = [formatSpokenName(group.spelling), title, amount, advice]
    .filter(Boolean)
    .join(', ');
  // Without its score, the note's bars cannot be looped.
  return review.score ? (
    <ListRow {...content} accessibilityLabel={label} onPress={onPress} />
  ) : (
    <View accessible accessibilityLabel={label}>
      <RowContent {...content} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingBottom: theme.spacing.xs },
  noteName: { minWidth: theme.spacing.xxxl },
}));
