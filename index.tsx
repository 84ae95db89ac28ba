import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import { crashReporter } from '@/services/crashReporter';
import { createDeviceServices } from '@/services/createDeviceServices';

// The server that serves the web build is also its API.
const apiUrl: string =
  Platform.OS === 'web' ? window.location.origin : Constants.expoConfig?.extra?.apiUrl;

const services = createDeviceServices({ apiUrl, crashReporter });

registerRootComponent(() => <Root services={services} />);
