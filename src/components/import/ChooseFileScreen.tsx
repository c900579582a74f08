import FileMusic from 'lucide-react-native/icons/file-music';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { usePickScoreFile } from '@/hooks/import/usePickScoreFile';
import { describeImportProblem, type ImportProblem } from '@/services/import/importProblem';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { ImportHeader } from './ImportHeader';

interface ChooseFileScreenProps {
  fileName?: string;
  /** Why the last file could not be read. */
  problem?: ImportProblem;
}

/** Asks for a file: after a failure, or when a link or the Paywall opened the route without one. */
export function ChooseFileScreen({ fileName, problem }: ChooseFileScreenProps): ReactElement {
  const { isPicking, pickScoreFile } = usePickScoreFile();
  const label = problem ? 'Choose another file' : 'Choose a file';
  return (
    <Screen
      header={<ImportHeader fileName={fileName} />}
      footer={<Button label={label} isLoading={isPicking} onPress={pickScoreFile} />}
    >
      {problem ? (
        <StateMessage
          icon={FileX}
          title="Couldn't read this file"
          message={describeImportProblem(problem)}
        >
          <AppText variant="caption" color="textSecondary" isCentered>
            Nothing was saved, and no import was used.
          </AppText>
        </StateMessage>
      ) : (
        <StateMessage
          icon={FileMusic}
          title="Bring a score"
          message="Choose a MusicXML or MIDI file. You’ll see the notes before anything is saved."
        />
      )}
    </Screen>
  );
}
