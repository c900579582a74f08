import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';

import { Chip } from '../ui/Chip';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ScreenHeader } from '../ui/ScreenHeader';

export function HumReviewHeader({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScreenHeader
        exitKind="close"
        title="Your melody"
        trailing={
          <Chip
            label="Again"
            accessibilityLabel="Hum again"
            icon={Mic}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Hum it again?"
        message="This melody will be discarded. Only an idea that you save uses an import."
        confirmLabel="Discard and hum again"
        cancelLabel="Keep this melody"
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
