import type { StaffState } from '../writing/types';
import type { Sign } from './types';

/** Lists the signs that open a system. `previous` is the state at the end of the system before. */
export function listHeaderSigns(previous: StaffState | null, staff: StaffState): Sign[] {
  const signs: Sign[] = [{ kind: 'clef', clef: staff.clef, isChange: false }];
  if (staff.keyFifths !== 0) {
    signs.push({ kind: 'key', clef: staff.clef, fifths: staff.keyFifths, previousFifths: 0 });
  }
  return [...signs, ...listMeterChange(previous, staff)];
}

export function listClefChange(staff: StaffState, next: StaffState): Sign[] {
  return staff.clef === next.clef ? [] : [{ kind: 'clef', clef: next.clef, isChange: true }];
}

/** A new clef precedes the barline; a new key and meter follow it. */
export function listBarEndSigns(staff: StaffState, next: StaffState | null): Sign[] {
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
  return [...signs, ...listMeterChange(staff, next)];
}

function listMeterChange(staff: StaffState | null, next: StaffState): Sign[] {
  return next.timeSig === staff?.timeSig ? [] : [{ kind: 'meter', timeSig: next.timeSig }];
}
