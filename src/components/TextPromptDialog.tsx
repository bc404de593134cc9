import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z, type ZodType } from 'zod';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { NumberField, TextField } from './TextField';

interface PromptFormProps<Value> {
  label: string;
  initialText?: string;
  /** Validates and converts the text, such as `nameSchema`. */
  schema: ZodType<Value, string>;
  /** Shows the number keypad, and this unit after the text. */
  unit?: string;
  submitLabel?: string;
  /** The caller closes the dialog in both handlers. Left open, it keeps the text. */
  onSubmit(value: Value): unknown;
  onCancel(): void;
}

interface TextPromptDialogProps<Value> extends PromptFormProps<Value> {
  isVisible: boolean;
  title: string;
  message?: string;
}

/** Asks for one value, such as a new name. */
export function TextPromptDialog<Value>({
  isVisible,
  title,
  message,
  ...formProps
}: TextPromptDialogProps<Value>): ReactElement {
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      isDismissedByScrim={false}
      onDismiss={formProps.onCancel}
    >
      <PromptForm {...formProps} />
    </Dialog>
  );
}

function PromptForm<Value>({
  label,
  initialText = '',
  schema,
  unit,
  submitLabel,
  onSubmit,
  onCancel,
}: PromptFormProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submit = handleSubmit(({ text }) => onSubmit(text));
  const Field = unit === undefined ? TextField : NumberField;
  return (
    <>
      <Field
        control={control}
        name="text"
        label={label}
        unit={unit}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <DialogButtons
        confirmLabel={submitLabel ?? t('common.save')}
        isLoading={formState.isSubmitting}
        onConfirm={submit}
        onCancel={onCancel}
      />
    </>
  );
}
