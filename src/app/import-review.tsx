import { type ReactElement, useEffect } from 'react';

import { ImportGate } from '@/components/access/ImportGate';
import { ChooseFileScreen } from '@/components/import/ChooseFileScreen';
import { PickedFileScreen } from '@/components/import/PickedFileScreen';
import { usePickedFileStore } from '@/context/pickedFileStore';

export default function ImportReviewScreen(): ReactElement {
  const pickedFile = usePickedFileStore((state) => state.pickedFile);
  useEffect(() => () => usePickedFileStore.setState({ pickedFile: null }), []);

  return (
    <ImportGate>
      {pickedFile ? <PickedFileScreen pickedFile={pickedFile} /> : <ChooseFileScreen />}
    </ImportGate>
  );
}
