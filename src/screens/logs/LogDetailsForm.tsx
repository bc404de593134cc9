import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DialogButtons } from '../../components/DialogButtons';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { logDetailsSchema } from '../../core/logs/logSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import type { LogSession } from '../../types/log';

interface LogDetailsFormProps {
  session: LogSession;
  onClose(): void;
}

export function LogDetailsForm({
  session: { id, name, description },
  onClose,
}: LogDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const { logs } = useRuntime();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name, description },
    resolver: zodResolver(logDetailsSchema),
  });
  const submit = handleSubmit(details => {
    if (logs.updateDetails(id, details)) {
      onClose();
    } else {
      setError('root', { type: 'save' });
    }
  });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <TextField
        control={control}
        name="description"
        label={t('logList.details.description')}
        multiline
      />
      {formState.errors.root && (
        <Notice tone="danger" message={t('logList.details.failed')} />
      )}
      <DialogButtons
        confirmLabel={t('common.save')}
        onConfirm={submit}
        onCancel={onClose}
      />
    </>
  );
}
