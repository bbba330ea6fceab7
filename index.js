// Hermes has no crypto.getRandomValues, which uuid needs before any id is made.
import 'react-native-get-random-values';
import React from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {fetchAlertsInBackground} from './src/notifications/fetchAlertsInBackground';
import {createNativeServices} from './src/services/native/createNativeServices';
import {registerHeadlessFetch} from './src/services/native/pushGateway';

// metro.config.js refuses to build a release unless KAHA_API_URL is an HTTPS URL.
const apiUrl = process.env.KAHA_API_URL || 'http://localhost:8080';
// This also registers Notifee's background handler, which must exist before any component.
const services = createNativeServices(apiUrl);
registerHeadlessFetch(() => fetchAlertsInBackground(services));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
