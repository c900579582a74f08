import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Finding } from '@/utils/progress/findingText';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { RowContent } from '../ui/ListRow';

interface FindingCardProps {
  icon: LucideIcon;
  finding: Finding;
}

export function FindingCard({ icon, finding }: FindingCardProps): ReactElement {
  return (
    <ListCard>
      <RowContent
        leading={<IconBadge icon={icon} />}
        title={finding.title}
        subtitle={finding.detail}
      />
    </ListCard>
  );
}
