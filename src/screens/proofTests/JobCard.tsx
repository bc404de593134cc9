import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import type { SetupFormValues } from '../../core/proofTests/setupForm';
import type { ProofSetup } from '../../types/proofTest';
import { ItemPhoto } from './ItemPhoto';
import type { DraftPhoto } from './useDraftPhoto';

interface JobCardProps {
  control: Control<SetupFormValues, unknown, ProofSetup>;
  draftPhoto: DraftPhoto;
}

export function JobCard({ control, draftPhoto }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { photo } = draftPhoto;
  return (
    <Card
      title={t('proofTests.setup.job')}
      trailing={t('proofTests.setup.optional')}
    >
      {(['client', 'site', 'tester'] as const).map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`proofTests.field.${name}`)}
          autoCapitalize="words"
        />
      ))}
      {photo && <ItemPhoto photo={photo} />}
      <PillButton
        label={t(
          photo ? 'proofTests.setup.removePhoto' : 'proofTests.setup.addPhoto',
        )}
        icon={photo ? 'trash' : 'camera'}
        variant="secondary"
        size="small"
        isLoading={draftPhoto.isBusy}
        onPress={photo ? draftPhoto.remove : draftPhoto.choose}
      />
      {draftPhoto.dialogs}
    </Card>
  );
}
