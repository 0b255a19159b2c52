import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { App } from '@/app/App';
import { createBackend } from '@/lib/firebase';
import type { DeviceServices, Services } from '@/services/services';
import { type Addresses, PROJECT_ID } from './addresses';
import { createTestLogins } from './auth/testLogins';
import { TestLoginSheet } from './auth/TestLoginSheet';
import { createMediaStore } from './media/mediaStore';
import { createAppNotifier } from './messaging/appNotifier';

/** Renders the app against a local stack. */
export function startApp(stack: Addresses, device: DeviceServices, persistence: Persistence): void {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' });
  const backend = createBackend(app, persistence);
  connectAuthEmulator(backend.auth, stack.url('auth'), { disableWarnings: true });
  connectFirestoreEmulator(backend.db, stack.host, stack.ports.firestore);
  connectFunctionsEmulator(backend.functions, stack.host, stack.ports.functions);

  const services: Services = {
    ...device,
    backend,
    apple: createTestLogins(stack.functionUrl('dev')),
    mediaStore: createMediaStore(backend.call),
    notifier: createAppNotifier(stack.functionUrl('dev')),
  };

  registerRootComponent(() => (
    <App services={services}>
      <TestLoginSheet />
    </App>
  ));
}
