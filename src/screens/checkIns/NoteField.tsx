import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/TextField';
import { MAX_CHECK_IN_NOTE_LENGTH } from '../../models/checkIn';
import { spacing } from '../../theme/tokens';
import type { CheckInFieldProps } from './useCheckInForm';

export function NoteField({ control }: CheckInFieldProps): ReactNode {
  const { t } = useTranslation(['checkIns', 'common']);
  return (
    <Controller
      control={control}
      name="note"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('note')}
          placeholder={t('notePlaceholder')}
          multiline
          value={field.value}
          onChangeText={field.onChange}
          characterLimit={MAX_CHECK_IN_NOTE_LENGTH}
          error={fieldState.error && t('common:tooLong', { limit: MAX_CHECK_IN_NOTE_LENGTH })}
          containerStyle={styles.field}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ field: { marginTop: spacing.lg } });
