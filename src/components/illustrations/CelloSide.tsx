import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Shape } from './primitives';

/** A cello in profile, in centimetres. The strings face +x, and y is as in `CelloFront`. */
export function CelloSide({ endpinLengthCm = 0 }: { endpinLengthCm?: number }): ReactElement {
  return (
    <G>
      <Shape d={`M-6 36v${endpinLengthCm}`} stroke="steel" strokeWidth={0.9} />
      <Shape d="M-7.7 35H-4.3L-4.8 39H-7.2Z" fill="ebonyLight" />
      {/* Neck, heel, pegbox and scroll. */}
      <Shape
        d="M2.4-40L-2-69C-2.4-74-5-78-4.8-82.6C.5-82.5.5-89.5-4.6-89.5C-9-89.5-9.4-85-7.6-82.5C-9-78-6.5-73-6.4-69.5C-6.2-67.5-4-68-3.6-65.5L-1.3-49C-.8-45-3.5-43.7-6.5-43.3L-12-42.6V-40Z"
        fill="varnishLight"
        stroke="varnishDark"
        strokeWidth={0.25}
      />
      <Shape
        d="M-4.8-82.6C-8-84-7-88-4.4-87.8C-2-87.5-2.4-84.5-4.4-85.2"
        stroke="varnishDark"
        strokeWidth={0.4}
      />
      <Shape d="M-5.6-72.4L-3.6-73.6M-7-77.8L-5-79" stroke="ebony" strokeWidth={1.5} />
      {/* Arched plates, then the ribs with their waist. */}
      <Shape d="M0-40C3.6-25 3.6 20 0 35.5H-12C-15.4 20-15.4-25-12-40Z" fill="varnishLight" />
      <Shape d="M0-40V35.5H-12V-40Z" fill="varnish" />
      <Shape d="M0-16V1.5H-12V-16Z" fill="varnishDark" opacity={0.55} />
      <Shape d="M0-40.2V35.7M-12-40.2V35.7" stroke="varnishDark" strokeWidth={0.55} />
      {/* Fingerboard, bridge, strings and tailpiece. */}
      <Shape
        d="M-2-69L-.9-69.2L8.6-11.2L7.2-11L2.4-40Z"
        fill="ebony"
        stroke="ebonyLight"
        strokeWidth={0.25}
      />
      <Shape d="M2.6-.8L11.4-.2V.3L2.6.8Z" fill="maple" stroke="mapleDark" strokeWidth={0.2} />
      <Shape d="M-.7-69.2L11.5 0L8.5 12" stroke="steel" strokeWidth={0.3} />
      <Shape d="M9.2 11L7.2 10.8L1.2 34.5L2.4 35Z" fill="ebonyLight" />
    </G>
  );
}
