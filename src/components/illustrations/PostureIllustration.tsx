import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { CelloFront } from './CelloFront';
import { CelloSide } from './CelloSide';
import { Canvas, Label, Mirrored, Shape } from './primitives';

export function PostureIllustration(): ReactElement {
  return (
    <Canvas
      height={256}
      accessibilityLabel="A cellist seen from the front and from the side, sitting tall on the front of a chair with both feet flat. The cello leans on the breastbone between the knees, and its neck passes the left ear."
    >
      <Shape d="M14 224H130M146 224H308" stroke="border" strokeWidth={3} />
      <G transform="translate(70 222) scale(1.48)">
        <PlayerFront />
      </G>
      <G transform="translate(272 222) scale(-1.48 1.48)">
        <PlayerSide />
      </G>
      <Label text="From the front" position={[70, 244]} anchor="middle" color="textSecondary" />
      <Label text="From your left" position={[228, 244]} anchor="middle" color="textSecondary" />
    </Canvas>
  );
}

/** In centimetres, with the origin on the floor below the player. */
export function PlayerFront(): ReactElement {
  return (
    <G>
      {/* Chair. */}
      <Shape d="M-17-44V-1M17-44V-1M-20-45H20" stroke="mapleDark" strokeWidth={2.6} />
      {/* Neck and torso. */}
      <Shape d="M-3.6-115H3.6V-102H-3.6Z" fill="skinShade" />
      <Shape
        d="M-4.5-108Q0-102 4.5-108C9-105 16-105 18.5-100L15-72L17-56H-17L-15-72L-18.5-100C-16-105-9-105-4.5-108Z"
        fill="shirt"
      />
      <Mirrored>
        {/* Leg and shoe. */}
        <Shape d="M21-50H33C33-36 31-22 30-8H22.5C22-22 20-36 21-50Z" fill="trousersShade" />
        <Shape d="M0-62H16C22-61 31-59 33-52C34-45 26-42 20-44L0-47Z" fill="trousers" />
        <Shape d="M22.5-8H30C32-5 36-4 36-1Q36 0 34 0H23Q21.5-3 22.5-8Z" fill="ebonyLight" />
        {/* Arm, with the hand resting on the knee. */}
        <Shape
          d="M25-64L29.5-64.5C31-61 32.5-57 31.5-54C30-51.5 26-52 25.5-56L24-56Q23-59 25-64Z"
          fill="skin"
        />
        <Shape
          d="M15-103.5C21-102 22-96 24-90C26-84 28.5-80 29-75L30-63.5L24.3-62.5L21-75L15-88Z"
          fill="shirtShade"
        />
      </Mirrored>
      <G transform="translate(2.5 -57) rotate(11.5) scale(0.97 0.84)">
        <CelloFront endpinLengthCm={33} />
      </G>
      {/* Head. */}
      <Shape
        d="M-9-117C-13-127-8-135 0-135C8-135 13-127 9-117Q8-113 0-113Q-8-113-9-117Z"
        fill="hair"
      />
      <Shape
        d="M-7.5-123C-3-124 1-126 3-129C4-126 6-124 7.5-123C7.8-115 4-110.5 0-110.5C-4-110.5-7.8-115-7.5-123Z"
        fill="skin"
      />
      <Shape
        d="M-4.4-121q1.2 1 2.4 0M2-121q1.2 1 2.4 0M-1.6-115q1.6 1.1 3.2 0"
        stroke="hair"
        strokeWidth={0.55}
      />
    </G>
  );
}

/** In centimetres, facing +x, with the origin on the floor below the hips. */
function PlayerSide(): ReactElement {
  return (
    <G>
      {/* Chair. */}
      <Shape
        d="M-23-86L-20-44L-22-1M-20-44H15M13-44L15-1M-21-20H14"
        stroke="mapleDark"
        strokeWidth={2.6}
      />
      {/* Neck and torso. */}
      <Shape d="M1-117L9-114L7.5-103H-1Z" fill="skinShade" />
      <Shape
        d="M-.5-108L8-105C12-99 14-93 13-85C12-77 11-70 12-60H-10C-9-68-6-74-7-82C-9-94-7-103-.5-108Z"
        fill="shirt"
      />
      <G transform="translate(44 -61) rotate(-38)">
        <CelloSide endpinLengthCm={36.5} />
      </G>
      {/* Head. */}
      <Shape
        d="M0-124C0-134 16-134 16-124L17.8-119.5L16-118.6C16-114 15-111.5 12-111.5C6-112 0-116 0-124Z"
        fill="skin"
      />
      <Shape
        d="M16-126C12-127 9-125 7.5-121C5-123 3.5-120 5-117L1-114C-6-120-4-135 7-135C13-135 17-131 16-126Z"
        fill="hair"
      />
      <Shape d="M12-122q1.1 1 2.2 0" stroke="hair" strokeWidth={0.55} />
      {/* Leg and shoe. */}
      <Shape
        d="M-10-62H12C22-61 34-59 42-57C47-56 48-52 47.5-47L44-8H36C35-20 33-32 36-44L-2-45.5C-10-46-12-54-10-62Z"
        fill="trousers"
      />
      <Shape d="M36-8H44C47-5 56-5 57-1Q57 0 55 0H35.5Q34.5-4 36-8Z" fill="ebonyLight" />
      {/* Arm, with the hand resting on the thigh. */}
      <Shape d="M25-66.5C30-65.5 35-63 39-58.5Q39-57 36-57.5L24-61Z" fill="skin" />
      <Shape
        d="M-3.5-98C-3-105 6-105 6.5-98L8-76L26.5-67L24-60.5L3-67.5Q-1-69-1.5-74Z"
        fill="shirtShade"
      />
    </G>
  );
}
