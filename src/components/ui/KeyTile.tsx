import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatAccidentals } from '@/utils/music/keys';

import { AppText } from './AppText';
import type { ColorName } from './theme';

const MAJOR_KEY_COLORS: Record<string, ColorName> = {
  C: 'tileBlue',
  D: 'tileGreen',
  E: 'tileOchre',
  F: 'tileGreen',
  G: 'tileOchre',
  A: 'varnish',
  B: 'tileBlue',
};

/** The artwork of a score in a list: its key on a colour that the key determines. */
export function KeyTile({ keySig }: { keySig: string }): ReactElement {
  const color = keySig.endsWith('m') ? 'tilePlum' : MAJOR_KEY_COLORS[keySig[0]];
  return (
    <View aria-hidden style={styles.tile(color)}>
      <AppText variant="subheading" color="onHero" allowFontScaling={false}>
        {formatAccidentals(keySig)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (color: ColorName) => ({
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors[color],
  }),
}));
