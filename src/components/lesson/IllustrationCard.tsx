import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { IllustrationName } from '@/utils/course/types';

import {
  BowHoldIllustration,
  LeftHandIllustration,
  NeckHeelIllustration,
} from '../illustrations/handIllustrations';
import {
  BowPartsIllustration,
  CelloPartsIllustration,
  EndpinIllustration,
  StringLevelsIllustration,
} from '../illustrations/instrumentIllustrations';
import { PostureIllustration } from '../illustrations/PostureIllustration';
import { PegboxIllustration, TailpieceIllustration } from '../illustrations/tuningIllustrations';
import { Card } from '../ui/Card';

const ILLUSTRATIONS: Record<IllustrationName, ComponentType> = {
  celloParts: CelloPartsIllustration,
  posture: PostureIllustration,
  endpin: EndpinIllustration,
  bowParts: BowPartsIllustration,
  bowHold: BowHoldIllustration,
  leftHand: LeftHandIllustration,
  neckHeel: NeckHeelIllustration,
  stringLevels: StringLevelsIllustration,
  pegbox: PegboxIllustration,
  tailpiece: TailpieceIllustration,
};

export function IllustrationCard({ name }: { name: IllustrationName }): ReactElement {
  const Illustration = ILLUSTRATIONS[name];
  return (
    <Card style={styles.card}>
      <Illustration />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
