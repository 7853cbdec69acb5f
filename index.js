import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/services/native/nativeServices';
import { Sheet } from './src/shared/overlays/Sheet';

const services = createNativeServices({
  Sheet,
  // A `require` inside a function keeps each table out of memory until its first use.
  loadGazetteerTable: async () => require('./assets/data/gazetteer.json'),
  loadClimateTable: async () => require('./assets/data/climateTable.json'),
});

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
