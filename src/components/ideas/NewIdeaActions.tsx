import { useRouter } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { usePickScoreFile } from '@/hooks/import/usePickScoreFile';

import { Button } from '../ui/Button';

export function NewIdeaActions(): ReactElement {
  const router = useRouter();
  const { isPicking, pickScoreFile } = usePickScoreFile();
  return (
    <View style={styles.actions}>
      <Button
        label="Hum an idea"
        icon={Mic}
        variant="secondary"
        onPress={() => router.navigate('/hum')}
        style={styles.action}
      />
      <Button
        label="Import a file"
        icon={FileMusic}
        isLoading={isPicking}
        onPress={pickScoreFile}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  action: { flexGrow: 1 },
}));
