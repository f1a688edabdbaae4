import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/types/services';

/** Each branch loads its own modules: the device services have side effects on import. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browser/createBrowserServices') = require('./browser/createBrowserServices');
    return browser.createBrowserServices(new URLSearchParams(window.location.search));
  } else {
    const device: typeof import('../src/services') = require('../src/services');
    return device.createDeviceServices();
  }
}

const services = createServices();

registerRootComponent(() => <App services={services} />);
