import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from './theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} size={size} />;
}
