import '../src/device/phone/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import { createServices } from '../src/createServices';
import { createDebugAdapters } from './phone/createDebugAdapters';

const services = createServices(createDebugAdapters());

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
