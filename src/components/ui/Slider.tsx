import NativeSlider from '@react-native-community/slider';
import { withUnistyles } from 'react-native-unistyles';

export const Slider = withUnistyles(NativeSlider, (theme) => ({
  minimumTrackTintColor: theme.colors.accent,
  maximumTrackTintColor: theme.colors.border,
  thumbTintColor: theme.colors.accent,
  tapToSeek: true,
  style: { height: theme.sizes.touchTarget },
}));
