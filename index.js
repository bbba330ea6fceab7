// Hermes has no crypto.getRandomValues, which uuid needs before any id is made.
import 'react-native-get-random-values';
import React from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';

// metro.config.js refuses to build a release unless KAHA_API_URL is an HTTPS URL.
const apiUrl = process.env.KAHA_API_URL || 'http://localhost:8080';
const services = createNativeServices(apiUrl);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
