import { useRouter } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import FileMusic from 'lucide-react-native/icons/file-music';
import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import type { FaultGroup } from '@/utils/summary/faultGroups';
import {
  describePartialAttempt,
  describeScoreStatus,
  describeTooShortNotes,
  describeTuning,
  describeUnsureNotes,
} from '@/utils/summary/notices';
import type { SessionReview } from '@/utils/summary/sessionReview';
import { findTooShortNotes } from '@/utils/summary/tooShortNotes';

import { Notice } from '../ui/Notice';

const STEADINESS_MESSAGE =
  'The count-in didn’t reach the microphone, as with headphones, so timing was assessed for steadiness only.';

interface SummaryNoticesProps {
  review: SessionReview;
  groups: readonly FaultGroup[];
  onTempoPress: (tempoBpm: number) => void;
}

/** Everything that qualifies the figures, each with its way forward. */
export function SummaryNotices({
  review,
  groups,
  onTempoPress,
}: SummaryNoticesProps): ReactElement {
  const router = useRouter();
  const { session } = review;
  const scoreMessage = describeScoreStatus(review);
  const unsureMessage = describeUnsureNotes(review);
  const tuningMessage = describeTuning(groups);
  const shortNotes = findTooShortNotes(review);
  return (
    <>
      {session.isPartial && <Notice icon={Pause} message={describePartialAttempt(session)} />}
      {unsureMessage && <Notice icon={Ear} message={unsureMessage} />}
      {shortNotes && (
        <Notice
          icon={Timer}
          message={describeTooShortNotes(shortNotes, session)}
          action={
            shortNotes.tempo < session.tempo
              ? {
                  label: `Try ${shortNotes.tempo} BPM`,
                  onPress: () => onTempoPress(shortNotes.tempo),
                }
              : undefined
          }
        />
      )}
      {tuningMessage && (
        <Notice
          icon={Gauge}
          message={tuningMessage}
          action={{ label: 'Open tuner', onPress: () => router.navigate('/tune') }}
        />
      )}
      {session.timingMode === 'steadiness' && session.timingAccuracy !== null && (
        <Notice icon={Headphones} message={STEADINESS_MESSAGE} />
      )}
      {scoreMessage && <Notice icon={FileMusic} message={scoreMessage} />}
    </>
  );
}
