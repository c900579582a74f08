import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import type { IdeaSummary } from '@/utils/ideas/types';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { KeyTile } from '../ui/KeyTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import type { IdeaSheetPage } from './IdeaSheet';

interface IdeaRowProps {
  idea: IdeaSummary;
  subtitle: string;
  canEdit: boolean;
  onPress: () => void;
  onOpenSheet: (page: IdeaSheetPage) => void;
}

export function IdeaRow({
  idea,
  subtitle,
  canEdit,
  onPress,
  onOpenSheet,
}: IdeaRowProps): ReactElement {
  const isSwipedRef = useRef(false);

  /** The release that ends a swipe, and a tap that closes the row, do not open the idea. */
  function openIdea(): void {
    if (!isSwipedRef.current) {
      onPress();
    }
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <SwipeActions swipeable={swipeable} canEdit={canEdit} onOpenSheet={onOpenSheet} />
      )}
    >
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            title={idea.title}
            subtitle={subtitle}
            leading={<KeyTile keySig={idea.keySig} />}
            trailing={null}
            onPress={openIdea}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          accessibilityLabel={`Rename or delete ${idea.title}`}
          onPress={() => onOpenSheet('menu')}
        />
      </View>
    </Swipeable>
  );
}

interface SwipeActionsProps extends Pick<IdeaRowProps, 'canEdit' | 'onOpenSheet'> {
  swipeable: SwipeableMethods;
}

function SwipeActions({ swipeable, canEdit, onOpenSheet }: SwipeActionsProps): ReactElement {
  const openSheet = (page: IdeaSheetPage): void => {
    swipeable.close();
    onOpenSheet(page);
  };
  // Screen readers reach the same actions through the row's menu button.
  return (
    <View aria-hidden style={styles.actions}>
      <SwipeAction
        icon={canEdit ? Pencil : Lock}
        label="Rename"
        onPress={() => openSheet('rename')}
      />
      <SwipeAction icon={Trash} label="Delete" isDestructive onPress={() => openSheet('delete')} />
    </View>
  );
}

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function SwipeAction({
  icon,
  label,
  isDestructive = false,
  onPress,
}: SwipeActionProps): ReactElement {
  const color = isDestructive ? 'onAccent' : 'text';
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.action(isDestructive)}>
      <Icon icon={icon} size={20} color={color} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.colors.background },
  summary: { flex: 1 },
  actions: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.xs,
  },
  action: (isDestructive: boolean) => ({
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.tile,
    backgroundColor: isDestructive ? theme.colors.accent : theme.colors.surfaceMuted,
  }),
}));
