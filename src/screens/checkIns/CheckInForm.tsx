import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { CheckIn } from '../../models/checkIn';
import type { TagKind, TagUsage } from '../../models/tags';
import { LinkedEntries } from '../journal/LinkedEntries';
import { MoodField } from './MoodField';
import { NoteField } from './NoteField';
import { FeelingsField, InfluencesField } from './TagFields';
import { TimeField } from './TimeField';
import { useCheckInForm, type CheckInFieldProps } from './useCheckInForm';

interface CheckInFormProps {
  /** Null for a new check-in. */
  checkIn: CheckIn | null;
  recentTags: Record<TagKind, TagUsage[]>;
  onClose: () => void;
}

export function CheckInForm({ checkIn, recentTags, onClose }: CheckInFormProps): ReactNode {
  const { t } = useTranslation(['checkIns', 'common']);
  const { control, isBusy, isFinished, hasSaveFailed, saveCheckIn, deleteCheckIn } =
    useCheckInForm(checkIn);

  return (
    <ScrollScreen
      title={t(checkIn === null ? 'checkIn' : 'editTitle')}
      onClose={onClose}
      trailing={
        checkIn && (
          <IconButton
            icon={Trash}
            accessibilityLabel={t('delete')}
            isDisabled={isFinished}
            onPress={() => deleteCheckIn(checkIn.id)}
          />
        )
      }
      footer={
        <>
          <MoodError control={control} />
          {hasSaveFailed && <Banner tone="danger" message={t('common:saveFailed')} />}
          <Button
            label={t(hasSaveFailed ? 'common:retry' : 'common:save')}
            isLoading={isBusy}
            onPress={saveCheckIn}
          />
        </>
      }
    >
      <Text variant="title" role="heading" align="center">
        {t(checkIn === null ? 'question' : 'pastQuestion')}
      </Text>
      <TimeField control={control} />
      <MoodField control={control} />
      <FeelingsField control={control} usages={recentTags.feelings} />
      <InfluencesField control={control} usages={recentTags.influences} />
      <NoteField control={control} />
      {checkIn && <LinkedEntries targetId={checkIn.id} />}
      <FormDiscardGuard control={control} isFinished={isFinished} />
    </ScrollScreen>
  );
}

/** Sits beside Save, because the mood scale may have scrolled out of view. */
function MoodError({ control }: CheckInFieldProps): ReactNode {
  const { t } = useTranslation('checkIns');
  const { errors } = useFormState({ control, name: 'mood' });
  return errors.mood && <InlineMessage tone="danger" message={t('moodRequired')} />;
}

function FormDiscardGuard({
  control,
  isFinished,
}: CheckInFieldProps & { isFinished: boolean }): ReactNode {
  const { isDirty } = useFormState({ control });
  return <DiscardGuard hasUnsavedChanges={isDirty} isFinished={isFinished} />;
}
