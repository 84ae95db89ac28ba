import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import { Root } from '@/Root';

import { consoleCrashReporter } from './consoleCrashReporter';

// The API runs on the machine that served this bundle.
const { hostname } =
  Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);

const services = createDeviceServices({
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  crashReporter: consoleCrashReporter,
});

registerRootComponent(() => <Root services={services} />);
