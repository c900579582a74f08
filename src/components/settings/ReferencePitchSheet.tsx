import type { ReactElement } from 'react';

import { usePrefs } from '@/hooks/settings/usePrefs';
import { useReferencePitchForm } from '@/hooks/settings/useReferencePitchForm';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ReferencePitchField } from './ReferencePitchField';

interface ReferencePitchSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ReferencePitchSheet({
  isVisible,
  onClose,
}: ReferencePitchSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Reference pitch" onClose={onClose}>
      <ReferencePitchEditor onSaved={onClose} />
    </Sheet>
  );
}

/** Mounted with the sheet, so that each opening starts from the stored value. */
function ReferencePitchEditor({ onSaved }: { onSaved: () => void }): ReactElement {
  const { updatePrefs } = usePrefs();
  const form = useReferencePitchForm();
  const savePitch = form.handleSubmit(({ a4Hz }) => {
    void updatePrefs({ a4Hz });
    onSaved();
  });

  return (
    <>
      <ReferencePitchField form={form} />
      <Button label="Save" onPress={savePitch} />
    </>
  );
}
