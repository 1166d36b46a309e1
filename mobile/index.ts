import { registerRootComponent } from 'expo';
import { FleetApp } from './src/navigation/FleetApp';
import './src/features/notices/background-check';
import './src/sync/background-task';
import { keepOfflineCopy } from './src/services/offline-copy';

registerRootComponent(FleetApp);
void keepOfflineCopy();
