import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useCurrentDate } from '@/hooks/shell/useCurrentDate';

import { Notice } from '../ui/Notice';

/** Shown once this month's free imports are used. */
export function QuotaNotice(): ReactElement {
  const router = useRouter();
  const nextMonth = format(addMonths(useCurrentDate(), 1), 'MMMM');
  return (
    <Notice
      icon={Lock}
      message={`Your free imports and hums return on 1\u00a0${nextMonth}.`}
      action={{ label: 'See Pro', onPress: () => router.navigate('/paywall') }}
    />
  );
}
