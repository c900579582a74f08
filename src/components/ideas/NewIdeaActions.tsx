import { useRouter } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { usePickScoreFile } from '@/hooks/import/usePickScoreFile';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function NewIdeaActions(): ReactElement {
  const router = useRouter();
  const { isPicking, pickScoreFile } = usePickScoreFile();
  return (
    <ButtonRow>
      <Button
        label="Hum an idea"
        icon={Mic}
        variant="secondary"
        onPress={() => router.navigate('/hum')}
      />
      <Button
        label="Import a file"
        icon={FileMusic}
        isLoading={isPicking}
        onPress={pickScoreFile}
      />
    </ButtonRow>
  );
}
