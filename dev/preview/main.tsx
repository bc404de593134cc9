import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createPreviewServices } from './createPreviewServices';
import { Preview } from './Preview';

async function startPreview(): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
  const services = await createPreviewServices();
  window.tautline = {
    services,
    runtime: createRuntime(services),
    navigationRef: createNavigationContainerRef(),
  };
  createRoot(document.getElementById('root')!).render(
    <Preview {...window.tautline} />,
  );
}

void startPreview();
