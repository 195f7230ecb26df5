// First, because it installs the globals that Expo's modules need and Hermes lacks.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { nativeServices } from './src/services/native/nativeServices';

const PhoneApp = () => createElement(App, { services: nativeServices });

AppRegistry.registerComponent(name, () => PhoneApp);
