import { type ReactElement, useState } from 'react';

import { usePrefs } from '@/hooks/settings/usePrefs';

import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SwitchRow } from '../ui/SwitchRow';
import { TensionNotice } from './ReferencePitchField';
import { ReferencePitchSheet } from './ReferencePitchSheet';
import { SensitivitySlider } from './SensitivitySlider';

export function TuningSection(): ReactElement {
  const { prefs, updatePrefs } = usePrefs();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <ListSection title="Tuning and listening" notice={<TensionNotice a4Hz={prefs.a4Hz} />}>
      <ListRow
        title="Reference pitch"
        subtitle={`A = ${prefs.a4Hz} Hz`}
        onPress={() => setIsSheetVisible(true)}
      />
      <Divider />
      <SwitchRow
        title="Pure fifths"
        subtitle="Tune D, G and C a touch lower, as you would by ear. Leave off to match a piano."
        value={prefs.temperament === 'pureFifths'}
        onValueChange={(isPure) => updatePrefs({ temperament: isPure ? 'pureFifths' : 'equal' })}
      />
      <Divider />
      <SensitivitySlider
        confidenceThreshold={prefs.confidenceThreshold}
        onChange={(confidenceThreshold) => updatePrefs({ confidenceThreshold })}
      />
      <ReferencePitchSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </ListSection>
  );
}
