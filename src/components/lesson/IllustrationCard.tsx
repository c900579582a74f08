import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import {
  BowHoldIllustration,
  LeftHandIllustration,
  NeckHeelIllustration,
} from '@/components/illustrations/handIllustrations';
import {
  BowPartsIllustration,
  CelloPartsIllustration,
  EndpinIllustration,
  StringLevelsIllustration,
} from '@/components/illustrations/instrumentIllustrations';
import { PostureIllustration } from '@/components/illustrations/PostureIllustration';
import {
  PegboxIllustration,
  TailpieceIllustration,
} from '@/components/illustrations/tuningIllustrations';
import { Card } from '@/components/ui/Card';
import type { IllustrationName } from '@/utils/course/types';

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
