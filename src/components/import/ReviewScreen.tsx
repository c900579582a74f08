import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useMemo, useState } from 'react';

import { type IdeaSaver, useSaveIdea } from '@/hooks/ideas/useSaveIdea';
import { useTitleForm } from '@/hooks/ideas/useTitleForm';
import { usePartReview } from '@/hooks/import/usePartReview';
import { describeImportProblem } from '@/services/import/importProblem';
import { listPlayableParts } from '@/services/import/parts';
import type { ScoreFile } from '@/services/import/types';
import { suggestTitle, truncateTitle } from '@/utils/ideas/title';

import { DiscardGuard } from '../ideas/DiscardGuard';
import { TitleField } from '../ideas/TitleField';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { ChooseFileScreen } from './ChooseFileScreen';
import { ImportHeader } from './ImportHeader';
import { ImportProgress } from './ImportProgress';
import { PartPreviewPanel } from './PartPreviewPanel';
import { RangeFixSheet } from './RangeFixSheet';
import { ReviewOptions } from './ReviewOptions';

interface ReviewScreenProps {
  fileName: string;
  file: ScoreFile;
}

export function ReviewScreen({ fileName, file }: ReviewScreenProps): ReactElement {
  const parts = useMemo(() => listPlayableParts(file.parts), [file]);
  const review = usePartReview(file);
  const { state, preview, choices } = review;
  const form = useTitleForm(suggestTitle(file.title, fileName));
  const saver = useSaveIdea({ source: 'file', originalFileName: fileName });
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const openRangeSheet = (): void => setIsRangeSheetOpen(true);
  const needsRangeFix = preview !== null && preview.outOfRangeIndices.length > 0;

  const submitForm = form.handleSubmit(async ({ title }) => {
    if (preview) {
      await saver.saveIdea(preview.draft, {
        title,
        composer: truncateTitle(file.composer) || undefined,
      });
    }
  });

  if (state.status === 'failed' && parts.length === 1) {
    return <ChooseFileScreen fileName={fileName} problem={state.problem} />;
  }
  return (
    <Screen
      header={<ImportHeader fileName={fileName} />}
      footer={
        <ReviewActions
          saver={saver}
          onFixRange={needsRangeFix ? openRangeSheet : undefined}
          canSave={preview !== null && !needsRangeFix}
          onSave={submitForm}
        />
      }
    >
      <TitleField form={form} />
      <ReviewOptions parts={parts} review={review} />
      {state.status === 'running' && (
        <ImportProgress label="Reading the notes" fraction={state.fraction} />
      )}
      {state.status === 'failed' && (
        <StateMessage
          icon={FileX}
          title="Couldn’t use this part"
          message={`${describeImportProblem(state.problem)} Or choose another part above.`}
        />
      )}
      {preview && (
        <>
          <PartPreviewPanel
            preview={preview}
            rangeFix={choices.rangeFix}
            onChangeRangeFix={openRangeSheet}
          />
          {isRangeSheetOpen && (
            <RangeFixSheet
              melody={preview.melody}
              selectedFix={choices.rangeFix}
              onSelect={review.selectRangeFix}
              onClose={() => setIsRangeSheetOpen(false)}
            />
          )}
        </>
      )}
      <DiscardGuard
        hasUnsavedWork={form.formState.isDirty && !saver.isSaved}
        message="Your title and choices will be lost. The file itself isn’t changed."
      />
    </Screen>
  );
}

interface ReviewActionsProps {
  saver: IdeaSaver;
  canSave: boolean;
  onSave: () => void;
  /** Given while notes are out of range. */
  onFixRange?: () => void;
}

function ReviewActions({ saver, canSave, onSave, onFixRange }: ReviewActionsProps): ReactElement {
  return (
    <>
      {saver.errorMessage !== undefined && <Notice tone="error" message={saver.errorMessage} />}
      <ButtonRow>
        <Button
          label="Save"
          variant={onFixRange ? 'secondary' : 'primary'}
          isDisabled={!canSave}
          isLoading={saver.isSaving}
          onPress={onSave}
        />
        {onFixRange && <Button label="Fix the range" onPress={onFixRange} />}
      </ButtonRow>
    </>
  );
}
