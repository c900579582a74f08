import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isRunning?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, isRunning = false, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={isRunning ? <Spinner /> : <Icon icon={icon} size={20} color="accent" />}
    />
  );
}
