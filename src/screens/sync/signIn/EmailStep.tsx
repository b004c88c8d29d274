import { zodResolver } from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { RowGroup } from '../../../components/RowGroup';
import { StepScreen } from '../../../components/StepScreen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { useDevice } from '../../../hooks/useDevice';
import { createSignInSchema, type SignInIssue } from '../../../models/signIn';
import { useSyncAction } from '../useSyncAction';
import type { StepProps } from './StepProps';

export function EmailStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation('sync');
  const { configuration } = useDevice();
  const { runAction, isRunning, errorMessage } = useSyncAction();
  const { email, serverUrl, hasErasedAccount } = flow.store.getState();
  const defaultServerUrl = configuration.syncServerUrl;
  const [usesOwnServer, setUsesOwnServer] = useState(serverUrl !== defaultServerUrl);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(usesOwnServer);
  const { control, handleSubmit, resetField, setValue, formState } = useForm({
    defaultValues: { email, serverUrl },
    resolver: zodResolver(createSignInSchema(configuration)),
  });
  const submitForm = (): void => runAction(handleSubmit((address) => flow.requestCode(address)));
  const describeIssue = (error: FieldError | undefined): string | undefined =>
    error && t(`email.issues.${error.message as SignInIssue}`);

  function switchServer(isOwnServer: boolean): void {
    setUsesOwnServer(isOwnServer);
    resetField('serverUrl');
    setValue('serverUrl', isOwnServer ? '' : (defaultServerUrl ?? ''));
  }

  return (
    <StepScreen
      illustration="sync"
      title={t('email.title')}
      message={t('email.message')}
      onBack={onBack}
      footer={
        <>
          {errorMessage && <InlineMessage tone="danger" message={errorMessage} />}
          <Button label={t('email.submit')} isLoading={isRunning} onPress={submitForm} />
        </>
      }
    >
      {hasErasedAccount && <Banner tone="success" message={t('email.erased')} />}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            hint={t('email.hint')}
            error={describeIssue(fieldState.error)}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      {defaultServerUrl !== null &&
        (isAdvancedOpen ? (
          <RowGroup>
            <SwitchRow
              icon={Server}
              title={t('email.ownServer')}
              isOn={usesOwnServer}
              onChange={switchServer}
            />
          </RowGroup>
        ) : (
          <Button
            variant="ghost"
            size="compact"
            icon={ChevronDown}
            label={t('email.advanced')}
            onPress={() => setIsAdvancedOpen(true)}
          />
        ))}
      {(usesOwnServer || formState.errors.serverUrl !== undefined) && (
        <Controller
          control={control}
          name="serverUrl"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('email.serverLabel')}
              placeholder={t('email.serverPlaceholder')}
              hint={t('email.serverHint')}
              error={describeIssue(fieldState.error)}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
          )}
        />
      )}
    </StepScreen>
  );
}
