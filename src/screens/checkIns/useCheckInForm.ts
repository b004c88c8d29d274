import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'lodash-es';
import { useRef, useState } from 'react';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import type { Clock } from '../../device/Clock';
import { useAction, useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { checkInFieldsSchema, type CheckIn, type CheckInFields } from '../../models/checkIn';

export interface CheckInFieldProps {
  control: Control<CheckInFields>;
}

export interface CheckInFormState extends CheckInFieldProps {
  isBusy: boolean;
  isFinished: boolean;
  hasSaveFailed: boolean;
  saveCheckIn: () => void;
  deleteCheckIn: (id: string) => void;
}

function getDefaultValues(checkIn: CheckIn | null, clock: Clock): DefaultValues<CheckInFields> {
  if (checkIn !== null) {
    return checkInFieldsSchema.parse(checkIn);
  }
  const at = clock.getTime();
  const utcOffset = clock.getUtcOffset(at);
  return { mood: undefined, feelings: [], influences: [], note: '', at, utcOffset };
}

function getChanges(original: CheckIn, fields: CheckInFields): Partial<CheckInFields> {
  return pickBy(fields, (value, name) => !isEqual(value, original[name as keyof CheckInFields]));
}

/** Reads no form state, so that editing a field does not re-render the caller. */
export function useCheckInForm(checkIn: CheckIn | null): CheckInFormState {
  const { t } = useTranslation(['checkIns', 'common']);
  const { checkIns, device } = useServices();
  const { showToast } = useToast();
  const runUndo = useAction();
  const { runAction, isRunning } = useExclusiveAction();
  const [status, setStatus] = useState<'editing' | 'saveFailed' | 'finished'>('editing');
  const [defaultValues] = useState(() => getDefaultValues(checkIn, device.clock));
  const { control, handleSubmit } = useForm<CheckInFields>({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(checkInFieldsSchema),
  });
  // A tap that arrives between the commit and the next render updates the new check-in.
  const savedCheckIn = useRef(checkIn);

  async function writeFields(fields: CheckInFields): Promise<void> {
    const original = savedCheckIn.current;
    try {
      savedCheckIn.current = await (original === null
        ? checkIns.createCheckIn(fields)
        : checkIns.updateCheckIn(original, getChanges(original, fields)));
    } catch {
      setStatus('saveFailed');
      return;
    }
    device.haptics.playEffect('success');
    setStatus('finished');
  }

  async function deleteWithUndo(id: string): Promise<void> {
    await checkIns.deleteCheckIn(id);
    setStatus('finished');
    showToast({
      message: t('deleted'),
      actions: [
        { label: t('common:undo'), onPress: () => runUndo(() => checkIns.undeleteCheckIn(id)) },
      ],
    });
  }

  return {
    control,
    isBusy: isRunning || status === 'finished',
    isFinished: status === 'finished',
    hasSaveFailed: status === 'saveFailed',
    saveCheckIn: () => runAction(handleSubmit(writeFields)),
    deleteCheckIn: (id) => runAction(() => deleteWithUndo(id)),
  };
}
