import { type ReactElement, useCallback } from 'react';

import type { PickedFile } from '@/context/pickedFileStore';
import { useImportStep } from '@/hooks/import/useImportStep';
import { openScoreFile } from '@/services/import/scoreFile';
import type { ScoreFile } from '@/services/import/types';

import { Screen } from '../ui/Screen';
import { ChooseFileScreen } from './ChooseFileScreen';
import { ImportHeader } from './ImportHeader';
import { ImportProgress } from './ImportProgress';
import { ReviewScreen } from './ReviewScreen';

/** Opens the picked file, and then shows its review or the reason that it cannot be read. */
export function PickedFileScreen({ pickedFile }: { pickedFile: PickedFile }): ReactElement {
  const { name, content } = pickedFile;
  const state = useImportStep<ScoreFile>(
    useCallback(
      async (task) => (content.status === 'ok' ? openScoreFile(content.value, task) : content),
      [content],
    ),
  );

  switch (state.status) {
    case 'running':
      return (
        <Screen header={<ImportHeader fileName={name} />}>
          <ImportProgress label="Opening the file" fraction={state.fraction} />
        </Screen>
      );
    case 'failed':
      return <ChooseFileScreen fileName={name} problem={state.problem} />;
    case 'ok':
      return <ReviewScreen fileName={name ?? ''} file={state.value} />;
  }
}
