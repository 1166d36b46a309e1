import { registerRootComponent } from 'expo';
import { FleetApp } from './src/navigation/FleetApp';

registerRootComponent(FleetApp);
