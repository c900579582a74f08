import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { BowHand } from './BowHand';
import { CelloSide } from './CelloSide';
import { Callout, Canvas, Label, Marker, Shape } from './primitives';

export function BowHoldIllustration(): ReactElement {
  return (
    <Canvas
      height={232}
      accessibilityLabel="A right hand on the bow, seen from the front. Four rounded fingers hang over the stick at the frog, and the bent thumb is behind the middle finger."
    >
      <G transform="translate(140 174) scale(15)">
        <BowHand hairLength={60} showsHiddenThumb />
      </G>
      <Callout
        text={'Thumb bent,\nbehind the stick'}
        position={[214, 66]}
        lineStart={[210, 80]}
        target={[163, 120]}
      />
      <Callout
        text={'Little\nfinger\nhangs\nover'}
        position={[14, 56]}
        lineStart={[46, 100]}
        target={[80, 122]}
      />
      <Callout
        text="Middle finger at the metal ring"
        position={[138, 214]}
        anchor="middle"
        lineStart={[138, 200]}
        target={[138, 178]}
      />
    </Canvas>
  );
}

const LEFT_HAND_PATH =
  'M330 108C304 102 284 96 266 86C246 74 230 60 212 54C196 48 180 38 164 38C148 38 132 44 120 52C109 60 117 75 129 70C142 64 154 61 165 62C176 64 186 72 198 78C186 76 172 72 160 73C144 74 130 80 119 87C108 95 116 111 128 106C140 100 152 97 162 98C174 99 186 103 197 106C186 106 174 105 162 107C146 109 132 115 120 122C109 129 117 145 129 140C142 134 154 131 164 131C176 131 188 132 200 132C188 135 176 137 164 140C148 144 134 150 122 156C112 162 118 176 129 172C142 167 155 162 167 161C184 160 200 162 218 161C238 160 252 152 268 154C288 158 308 166 330 174Z';
const LEFT_FINGERNAILS_PATH =
  'M121 56L130 51Q136 56 135 63L126 67Q117 65 121 56ZM120 91L129 86Q135 91 134 99L125 103Q116 100 120 91ZM121 126L130 121Q136 126 135 133L126 137Q117 134 121 126ZM123 159L131 155Q136 160 134 166L126 169Q119 166 123 159Z';
const LEFT_CREASES_PATH =
  'M164 43q3 7 1 14M169 44q2 6 0 12M145 46q4 6 3 13M160 78q3 7 1 15M165 79q2 6 0 13M143 81q4 6 3 14M162 112q3 7 2 14M167 112q2 6 1 13M145 116q4 6 3 13M167 144q3 6 2 12M148 149q3 5 3 11M215 64q7 5 4 13M216 88q7 6 3 14M216 113q6 6 2 13M214 138q6 5 2 12';
const LEFT_FINGERTIP_YS = [61, 96, 131, 164];

export function LeftHandIllustration(): ReactElement {
  return (
    <Canvas
      height={226}
      accessibilityLabel="A left hand on the fingerboard, seen from the front. Four curved fingers stand evenly spaced on one string, the thumb is behind the neck opposite the second finger, and the wrist is straight."
    >
      <Shape d="M215 66C190 60 160 74 130 86V116C160 124 190 140 220 150Z" fill="skinShade" />
      <Shape d="M97-2H139L146 228H90Z" fill="ebony" stroke="ebonyLight" strokeWidth={1.5} />
      <Shape d="M103-2L98 228M113-2L111 228" stroke="steel" strokeWidth={2} />
      <Shape d="M123-2L125 228M133-2L138 228" stroke="bone" strokeWidth={1.3} />
      <Shape d={LEFT_HAND_PATH} fill="skin" stroke="skinOutline" strokeWidth={1.3} />
      <Shape d={LEFT_FINGERNAILS_PATH} fill="fingernail" stroke="skinShade" />
      <Shape d={LEFT_CREASES_PATH} stroke="skinShade" strokeWidth={1.3} />
      <Shape d="M312 99L330 102V182L296 169Q310 136 312 99Z" fill="shirtShade" />
      {LEFT_FINGERTIP_YS.map((y, fingerIndex) => (
        <Marker key={y} text={String(fingerIndex + 1)} center={[70, y]} />
      ))}
      <Callout
        text="Thumb behind finger 2"
        position={[308, 22]}
        anchor="end"
        lineStart={[200, 28]}
        target={[176, 70]}
      />
      <Callout
        text="Straight wrist"
        position={[262, 204]}
        anchor="middle"
        lineStart={[262, 190]}
        target={[270, 148]}
      />
    </Canvas>
  );
}

/** One finger arching over the fingerboard toward the viewer, with its tip at the origin. */
function ArchedFinger({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Shape
        d="M-7-6C-9-18-10-30-9-39C-8-51 9-51 9-39C9-28 8-16 7-6C6 2-6 2-7-6Z"
        fill="skin"
        stroke="skinOutline"
        strokeWidth={1.2}
      />
      <Shape
        d="M-4-12Q0-16 4-12V-6Q0-1-4-6Z"
        fill="fingernail"
        stroke="skinShade"
        strokeWidth={0.8}
      />
      <Shape d="M-4-22q4-2 8 0M-5-38q5-3 10 0" stroke="skinShade" strokeWidth={1.2} />
    </G>
  );
}

const HEEL_FINGER_TRANSFORMS = [
  'translate(257 96) rotate(-16) scale(0.8)',
  'translate(239 95) rotate(-9) scale(0.92)',
  'translate(221 95) rotate(-3) scale(0.96)',
  'translate(203 94) rotate(2) scale(0.92)',
];

export function NeckHeelIllustration(): ReactElement {
  return (
    <Canvas
      height={236}
      accessibilityLabel="The neck seen from the side. The thumb rests in the curve of the heel, where the neck joins the body, and the first finger stands on the string above it."
    >
      <Shape
        d="M198 66C204 52 238 54 248 70C254 92 244 118 226 138C212 154 196 166 186 184L160 240H108L146 168C156 148 160 128 170 112C180 96 190 82 198 66Z"
        fill="skinShade"
        stroke="skinOutline"
        strokeWidth={1.2}
      />
      <Shape d="M128 192Q152 198 178 214L166 240H102Z" fill="shirtShade" />
      <G transform="translate(490 166) rotate(-80) scale(6.4)">
        <CelloSide />
      </G>
      {HEEL_FINGER_TRANSFORMS.map((transform) => (
        <ArchedFinger key={transform} transform={transform} />
      ))}
      <Shape
        d="M149 164C154 150 164 140 176 133C184 127 192 120 201 120C211 121 212 133 205 139C199 145 194 149 191 157C188 170 180 181 168 182C156 182 147 174 149 164Z"
        fill="skin"
      />
      <Shape
        d="M149 164C154 150 164 140 176 133C184 127 192 120 201 120C211 121 212 133 205 139C199 145 194 149 191 157Q189 167 183 174"
        stroke="skinOutline"
        strokeWidth={1.2}
      />
      <Shape
        d="M193 131L201 125Q208 127 205 134L198 139Q193 137 193 131Z"
        fill="fingernail"
        stroke="skinShade"
        strokeWidth={0.8}
      />
      <Shape d="M181 138q2 7 8 10" stroke="skinShade" strokeWidth={1.2} />
      <Marker text="1" center={[204, 32]} />
      <Shape d="M88 72H172M165 66L172 72L165 78" stroke="accent" strokeWidth={1.8} />
      <Label text="From first position" position={[174, 56]} anchor="end" color="accent" />
      <Callout
        text={'Thumb in\nthe curve'}
        position={[108, 156]}
        anchor="end"
        lineStart={[114, 156]}
        target={[176, 142]}
      />
      <Callout
        text="Heel"
        position={[216, 222]}
        anchor="middle"
        lineStart={[216, 208]}
        target={[218, 172]}
      />
    </Canvas>
  );
}
