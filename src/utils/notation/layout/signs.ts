import type { NotationOptions } from '../types';
import type { StaffState } from '../writing/types';
import type { Sign } from './types';

/** Lists the signs that open a system. `previous` is the state at the end of the system before. */
export function listHeaderSigns(
  previous: StaffState | null,
  staff: StaffState,
  options: NotationOptions,
): Sign[] {
  const signs: Sign[] = [{ kind: 'clef', clef: staff.clef, isChange: false }];
  if (staff.keyFifths !== 0) {
    signs.push({ kind: 'key', clef: staff.clef, fifths: staff.keyFifths, previousFifths: 0 });
  }
  return [...signs, ...listMeterChange(previous, staff, options)];
}

export function listClefChange(staff: StaffState, next: StaffState): Sign[] {
  return staff.clef === next.clef ? [] : [{ kind: 'clef', clef: next.clef, isChange: true }];
}

/** A new clef precedes the barline; a new key and meter follow it. */
export function listBarEndSigns(
  staff: StaffState,
  next: StaffState | null,
  options: NotationOptions,
): Sign[] {
  if (next === null) {
    return [{ kind: 'barline', style: 'final' }];
  }
  const signs = listClefChange(staff, next);
  if (next.keyFifths === staff.keyFifths) {
    signs.push({ kind: 'barline', style: 'single' });
  } else {
    signs.push(
      { kind: 'barline', style: 'double' },
      { kind: 'key', clef: next.clef, fifths: next.keyFifths, previousFifths: staff.keyFifths },
    );
  }
  return [...signs, ...listMeterChange(staff, next, options)];
}

function listMeterChange(
  staff: StaffState | null,
  next: StaffState,
  options: NotationOptions,
): Sign[] {
  const isVisible = next.timeSig !== staff?.timeSig;
  return isVisible ? [{ kind: 'meter', timeSig: next.timeSig }] : [];
}
