import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BackHandler, TextInput } from 'react-native';
import { App } from '../../app/App';
import { createRuntime } from '../../app/controllers/runtime/createRuntime';
import { signInWithPassword } from '../../app/controllers/session/passwordSignIn';
import { DevRoot } from '../panel/DevRoot';
import { createPreviewServices } from './createPreviewServices';
import './preview.css';

// react-native-web lacks these two React Native APIs, which the bottom sheet uses.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
Object.assign(BackHandler, { addEventListener: () => ({ remove: noop }) });

const services = createPreviewServices();
const followBrowserConnectivity = () => services.connectivity.setOnline(navigator.onLine);
window.addEventListener('online', followBrowserConnectivity);
window.addEventListener('offline', followBrowserConnectivity);

const runtime = createRuntime(services);
window.vieira = {
  runtime,
  services,
  signIn: (credentials) => signInWithPassword(runtime, credentials),
};

const hasPanel = new URLSearchParams(window.location.search).get('panel') !== 'off';
registerRootComponent(() =>
  hasPanel
    ? createElement(DevRoot, { runtime, simulators: services })
    : createElement(App, { runtime }),
);
