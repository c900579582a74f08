import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { RowContent } from './ListRow';

interface FeatureListProps {
  features: readonly { icon: LucideIcon; title: string; subtitle: string }[];
}

export function FeatureList({ features }: FeatureListProps): ReactElement {
  return (
    <View>
      {features.map(({ icon, title, subtitle }) => (
        <RowContent
          key={title}
          leading={<IconBadge icon={icon} size={48} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </View>
  );
}
