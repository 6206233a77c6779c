import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
