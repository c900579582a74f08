import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A minor action in caption size, with a full-size touch target. */
export function TextLink({ label, onPress, isDisabled = false }: TextLinkProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
