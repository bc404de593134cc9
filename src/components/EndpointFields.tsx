import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  splitPastedAddress,
  type EndpointInput,
} from '../core/repeater/endpointInput';
import type { Endpoint } from '../types/endpoint';
import { TextField } from './TextField';

interface EndpointFieldsProps {
  /** A form that resolves with `endpointFormSchema`. */
  form: UseFormReturn<EndpointInput, unknown, Endpoint>;
  hostLabel: string;
  autoFocus?: boolean;
  onSubmit(): void;
}

/** A host field and a port field. A port pasted with the host moves to its own field. */
export function EndpointFields({
  form: { control, getValues, setValue },
  hostLabel,
  autoFocus,
  onSubmit,
}: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const movePastedPort = (): void => {
    const { host, port } = splitPastedAddress(getValues());
    setValue('host', host);
    setValue('port', port);
  };
  return (
    <>
      <TextField
        control={control}
        name="host"
        label={hostLabel}
        placeholder={t('repeater.address.hostPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        onBlur={movePastedPort}
        onSubmitEditing={() => onSubmit()}
      />
      <TextField
        control={control}
        name="port"
        label={t('repeater.port')}
        keyboardType="number-pad"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
