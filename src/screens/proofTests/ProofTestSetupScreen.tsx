import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyView } from '../../components/EmptyView';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  createSetupFormSchema,
  getSetupFormValues,
} from '../../core/proofTests/setupForm';
import { useDevices } from '../../hooks/useDevices';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../types/navigation';
import type { ProofSetup } from '../../types/proofTest';
import { CriteriaCard } from './CriteriaCard';
import { JobCard } from './JobCard';
import { RecordingNotice } from './RecordingNotice';
import { SetupDeviceCard } from './SetupDeviceCard';
import { useDraftPhoto } from './useDraftPhoto';

const NO_DEVICE = { id: '', tareOffset: 0 };

export function ProofTestSetupScreen({
  route,
  navigation,
}: ScreenProps<'ProofTestSetup'>): ReactElement {
  const { t } = useTranslation();
  const { proofTests, proofTestRunner, recorder } = useRuntime();
  const openTab = useOpenTab();
  const { isBusy, startRecording } = useRecordingActions();
  const draftPhoto = useDraftPhoto();
  const [initial] = useState(proofTests.getLastSetup());
  // The fields hold text in this unit, so it must not change under them.
  const [unit] = useState(useSetting('unit'));
  const [deviceId, setDeviceId] = useState(
    route.params?.deviceId ?? initial?.deviceId,
  );
  const devices = useDevices().filter(({ state }) => state !== 'disconnected');
  const device = devices.find(({ id }) => id === deviceId) ?? devices.at(0);
  const sessionId = useStore(
    recorder.store,
    state => device && state.sessionIdByDeviceId[device.id],
  );
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getSetupFormValues(initial, unit),
    resolver: zodResolver(
      createSetupFormSchema({ unit, initial, device: device ?? NO_DEVICE }),
    ),
  });
  const guard = useUnsavedChangesGuard(
    formState.isDirty || draftPhoto.photo !== null,
  );

  const startTest = (setup: ProofSetup): Promise<void> =>
    startRecording(async () => {
      const result = await draftPhoto.handOver(photo =>
        proofTestRunner.startTest(setup, photo),
      );
      if (result.status === 'started' && navigation.isFocused()) {
        guard.allowLeaving();
        navigation.replace('ProofTest', { testId: result.sessionId });
      }
      return result;
    });

  if (!device) {
    return (
      <Screen title={t('proofTests.setup.title')}>
        <EmptyView
          icon="link-slash"
          title={t('proofTests.setup.noDevice.title')}
          message={t('proofTests.setup.noDevice.message')}
          action={{
            label: t('proofTests.setup.noDevice.action'),
            onPress: () => openTab('Devices'),
          }}
        />
        {guard.dialog}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('proofTests.setup.title')}
      footer={
        <PillButton
          label={t('proofTests.setup.start')}
          icon="play"
          isLoading={isBusy}
          isDisabled={sessionId !== undefined || draftPhoto.isBusy}
          onPress={handleSubmit(startTest)}
        />
      }
    >
      {sessionId !== undefined && !isBusy && (
        <RecordingNotice sessionId={sessionId} />
      )}
      <SetupDeviceCard
        devices={devices}
        device={device}
        onSelect={setDeviceId}
      />
      <CriteriaCard control={control} device={device} unit={unit} />
      <JobCard control={control} draftPhoto={draftPhoto} />
      {guard.dialog}
    </Screen>
  );
}
