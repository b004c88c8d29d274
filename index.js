import './src/device/phone/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createServices } from './src/createServices';
import { createPhoneAdapters } from './src/device/phone/createPhoneAdapters';

// Created outside the component, because a notification action runs without rendering it.
const services = createServices(createPhoneAdapters());

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
