import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Bow } from './Bow';
import { Shape } from './primitives';

/** Maps the hand's drawing units onto those of `Bow`. */
const HAND_TRANSFORM = 'scale(0.0667) translate(-156 -174)';

const THUMB_PATH =
  'M160 52C166 72 172 88 171 100C170 110 161 118 157 127C153 138 167 145 175 137C186 126 197 114 197 100C197 84 194 66 188 50';
const HAND_PATH =
  'M62-90L94-4C101 16 104 28 101 46C98 62 94 76 91 96C88 114 86 130 87 144C88 157 106 158 108 145C110 130 112 112 117 94C115 116 113 138 115 157C116 172 137 172 138 157C140 136 142 112 144 88C144 114 143 138 145 158C146 174 168 174 169 158C171 136 172 112 171 88C180 104 188 122 190 144C191 160 213 160 213 144C213 122 209 102 202 80C198 64 194 54 186 44C174 28 164 14 158-4L136-90Z';
const FINGERNAILS_PATH =
  'M92 138Q98 134 104 139L103 147Q97 153 92 146ZM120 150Q127 145 133 151L133 160Q126 167 120 160ZM150 151Q157 146 164 151L164 161Q157 169 150 161ZM195 138Q201 132 208 137L208 147Q202 155 196 148Z';
const CREASES_PATH =
  'M95 106q7-2 13 2M93 126q6-1 12 1M121 110q8-3 15 1M122 115q7 1 13 0M121 137q6-2 13 0M150 108q8-3 16 0M151 113q7 2 14 0M151 137q7-2 13 0M187 104q7-5 15-4M190 109q7-1 13-4M193 126q6-3 13-2M107 70q5-5 11-2M126 63q7-6 14-1M150 59q7-6 15 0M175 61q7-5 13 1';

interface BowHandProps {
  hairLength: number;
  /** Outlines the part of the thumb that the fingers hide. */
  showsHiddenThumb?: boolean;
}

/** A right hand holding a bow, seen from in front of the player, in the coordinates of `Bow`. */
export function BowHand({ hairLength, showsHiddenThumb = false }: BowHandProps): ReactElement {
  return (
    <G>
      <G transform={HAND_TRANSFORM}>
        <Shape d={THUMB_PATH} fill="skinShade" stroke="skinOutline" strokeWidth={1.3} />
      </G>
      <Bow hairLength={hairLength} />
      <G transform={HAND_TRANSFORM}>
        <Shape d={HAND_PATH} fill="skin" stroke="skinOutline" strokeWidth={1.3} />
        <Shape d={FINGERNAILS_PATH} fill="fingernail" stroke="skinShade" />
        <Shape d={CREASES_PATH} stroke="skinShade" strokeWidth={1.3} />
        <Shape d="M-20-280L90 8Q128 8 165-12L110-280Z" fill="shirt" />
        <Shape d="M88 0L95 18Q132 19 167-2L163-20Q128 0 88 0Z" fill="shirtShade" />
        {showsHiddenThumb && (
          <Shape
            d="M171 100C170 110 161 118 157 127C153 138 167 145 175 137C186 126 197 114 197 100"
            stroke="ebony"
            strokeWidth={1.3}
            isDashed
          />
        )}
      </G>
    </G>
  );
}
