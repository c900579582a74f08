import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

/** The time at which the screen last came into view. A tab can stay mounted for days. */
export function useCurrentDate(): Date {
  const [date, setDate] = useState(() => new Date());
  const refreshDate = useCallback(() => setDate(new Date()), []);
  useFocusEffect(refreshDate);
  useForegroundEffect(refreshDate);
  return date;
}
