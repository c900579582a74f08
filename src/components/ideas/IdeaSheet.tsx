import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/context/ServicesProvider';
import { useMutation } from '@/hooks/async/useMutation';
import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { type TitleForm, useTitleForm } from '@/hooks/ideas/useTitleForm';
import { FREE_MONTHLY_IMPORT_LIMIT } from '@/utils/entitlement/accessPolicy';
import type { IdeaSummary } from '@/utils/ideas/types';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProBadge } from '../ui/ProBadge';
import { Sheet } from '../ui/Sheet';
import { TitleField } from './TitleField';

export type IdeaSheetPage = 'menu' | 'rename' | 'delete';

interface PageProps {
  idea: IdeaSummary;
  onClose: () => void;
}

interface IdeaSheetProps extends PageProps {
  initialPage: IdeaSheetPage;
  canEdit: boolean;
}

/** One sheet with several pages, because iOS cannot open a modal while another is closing. */
export function IdeaSheet({ idea, initialPage, canEdit, onClose }: IdeaSheetProps): ReactElement {
  const [page, setPage] = useState(initialPage);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useTitleForm(idea.title);
  const shouldConfirmDiscard = form.formState.isDirty && !isConfirmingDiscard;
  const titles: Record<IdeaSheetPage, string> = {
    menu: idea.title,
    rename: isConfirmingDiscard ? 'Keep the new title?' : 'Rename idea',
    delete: 'Delete this idea?',
  };

  return (
    <Sheet
      isVisible
      title={titles[page]}
      onClose={shouldConfirmDiscard ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {page === 'menu' && <MenuPage canEdit={canEdit} onSelect={setPage} />}
      {page === 'rename' && canEdit && <RenamePage idea={idea} form={form} onClose={onClose} />}
      {page === 'rename' && !canEdit && <LockedPage onClose={onClose} />}
      {page === 'delete' && <DeletePage idea={idea} onClose={onClose} />}
      {isConfirmingDiscard && <Button label="Discard" variant="secondary" onPress={onClose} />}
    </Sheet>
  );
}

function MenuPage({
  canEdit,
  onSelect,
}: {
  canEdit: boolean;
  onSelect: (page: IdeaSheetPage) => void;
}): ReactElement {
  return (
    <View>
      <ListRow
        title="Rename"
        accessibilityLabel={canEdit ? 'Rename' : 'Rename, needs Pro'}
        leading={<IconBadge icon={Pencil} color="text" />}
        trailing={canEdit ? undefined : <ProBadge />}
        onPress={() => onSelect('rename')}
      />
      <Divider />
      <ListRow
        title="Delete"
        leading={<IconBadge icon={Trash} />}
        onPress={() => onSelect('delete')}
      />
    </View>
  );
}

function RenamePage({ idea, form, onClose }: PageProps & { form: TitleForm }): ReactElement {
  const renameIdea = useAppStore('ideas', (state) => state.renameIdea);
  const { isRunning, hasFailed, runMutation } = useMutation();
  const saveTitle = form.handleSubmit(({ title }) =>
    runMutation(() => renameIdea(idea.scoreId, title).then(onClose)),
  );
  return (
    <>
      <TitleField form={form} autoFocus onSubmit={saveTitle} />
      {hasFailed && (
        <Notice tone="error" message="Couldn’t save the title. Free some space and try again." />
      )}
      <Button label="Save" isLoading={isRunning} onPress={saveTitle} />
    </>
  );
}

function LockedPage({ onClose }: Pick<PageProps, 'onClose'>): ReactElement {
  const router = useRouter();
  function openPaywall(): void {
    onClose();
    router.navigate('/paywall');
  }
  return (
    <>
      <AppText color="textSecondary">
        This idea came after the {FREE_MONTHLY_IMPORT_LIMIT} free ones of its month, so editing it
        needs Pro. You can still play it or delete it.
      </AppText>
      <Button label="See Endpin Pro" onPress={openPaywall} />
    </>
  );
}

function DeletePage({ idea, onClose }: PageProps): ReactElement {
  const deleteIdea = useAppStore('ideas', (state) => state.deleteIdea);
  const isPro = useIsPro();
  const { isRunning, hasFailed, runMutation } = useMutation();
  return (
    <>
      <AppText color="textSecondary">
        “{idea.title}” will be deleted for good. Your practice history stays.
        {isPro ? '' : ' Deleting doesn’t give back an import.'}
      </AppText>
      {hasFailed && <Notice tone="error" message="Couldn’t delete this idea. Try again." />}
      <Button
        label="Delete"
        isLoading={isRunning}
        onPress={() => runMutation(() => deleteIdea(idea.scoreId).then(onClose))}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}
