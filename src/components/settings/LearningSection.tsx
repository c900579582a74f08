import { type ReactElement, useState } from 'react';

import { usePrefs } from '@/hooks/settings/usePrefs';
import type { PlayerLevel } from '@/utils/course/types';

import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { LEVEL_LABELS, LevelOptions } from './LevelOptions';

export function LearningSection(): ReactElement {
  const { prefs, updatePrefs } = usePrefs();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLevel(level: PlayerLevel): void {
    void updatePrefs({ level });
    setIsSheetVisible(false);
  }

  return (
    <ListSection title="Lessons and practice">
      <ListRow
        title="Your level"
        subtitle={LEVEL_LABELS[prefs.level].title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Divider />
      <SwitchRow
        title="Note names"
        subtitle="Print each note’s letter under the staff."
        value={prefs.showNoteNames}
        onValueChange={(showNoteNames) => updatePrefs({ showNoteNames })}
      />
      <Divider />
      <SwitchRow
        title="Fingerboard helper"
        subtitle="Show it when a piece opens."
        value={prefs.fingerHelperDefault}
        onValueChange={(fingerHelperDefault) => updatePrefs({ fingerHelperDefault })}
      />
      <Sheet isVisible={isSheetVisible} title="Your level" onClose={() => setIsSheetVisible(false)}>
        <LevelOptions level={prefs.level} onChange={selectLevel} />
      </Sheet>
    </ListSection>
  );
}
