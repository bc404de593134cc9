import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importPhoto } from '../../core/photos/photoFiles';
import { useRuntime } from '../../hooks/useRuntime';
import type { PhotoSource } from '../../services/PhotoPicker';
import type { PhotoProblem, StoredPhoto } from '../../types/photo';
import { ActionSheet } from '../ActionSheet';
import { ConfirmDialog } from '../ConfirmDialog';

interface PhotoChooser {
  /** Asks for the camera or the library. */
  open(): void;
  /** True while the picker is open or its photo is being copied. */
  isBusy: boolean;
  /** Render it anywhere in the screen. */
  dialogs: ReactElement;
}

/** Copies a chosen photo into `directory`, relative to the data directory. `onChosen` takes over the file. */
export function usePhotoChooser(
  directory: string,
  onChosen: (photo: StoredPhoto) => void,
): PhotoChooser {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const [step, setStep] = useState<'idle' | 'source' | 'busy'>('idle');
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const open = (): void => setStep('source');

  const choosePhoto = async (source: PhotoSource): Promise<void> => {
    setStep('busy');
    const result = await importPhoto(services, source, directory);
    setStep('idle');
    if (result.status === 'imported') {
      onChosen(result.photo);
    } else if (result.status !== 'canceled') {
      setProblem(result.status);
    }
  };

  const retry = { label: t('common.tryAgain'), run: open };
  const recoveryActions: Record<
    PhotoProblem,
    { label: string; run(): unknown }
  > = {
    denied: {
      label: t('plans.photo.openSettings'),
      run: () => services.systemSettings.openAppSettings(),
    },
    cameraUnavailable: {
      label: t('plans.photo.library'),
      run: () => choosePhoto('library'),
    },
    unreadable: retry,
    notCopied: retry,
  };

  const dialogs = (
    <>
      <ActionSheet
        isVisible={step === 'source'}
        title={t('plans.photo.add')}
        actions={[
          {
            label: t('plans.photo.camera'),
            icon: 'camera',
            onPress: () => void choosePhoto('camera'),
          },
          {
            label: t('plans.photo.library'),
            icon: 'images',
            onPress: () => void choosePhoto('library'),
          },
        ]}
        onDismiss={() => setStep('idle')}
      />
      {problem && (
        <ConfirmDialog
          isVisible
          title={t(`plans.photo.${problem}.title`)}
          message={t(`plans.photo.${problem}.message`)}
          confirmLabel={recoveryActions[problem].label}
          onConfirm={() => {
            setProblem(null);
            recoveryActions[problem].run();
          }}
          onCancel={() => setProblem(null)}
        />
      )}
    </>
  );
  return { open, isBusy: step === 'busy', dialogs };
}
