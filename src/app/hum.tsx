import { type ReactElement, useState } from 'react';

import { ImportGate } from '@/components/access/ImportGate';
import { HumRecorderScreen } from '@/components/hum/HumRecorderScreen';
import { HumReviewScreen } from '@/components/hum/HumReviewScreen';
import type { RecordedHum } from '@/hooks/hum/useHumRecorder';

export default function HumScreen(): ReactElement {
  const [hum, setHum] = useState<RecordedHum | null>(null);

  return (
    <ImportGate>
      {hum ? (
        <HumReviewScreen hum={hum} onDiscard={() => setHum(null)} />
      ) : (
        <HumRecorderScreen onRecorded={setHum} />
      )}
    </ImportGate>
  );
}
