import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { selectServerInfo } from '@/state/device';
import { useAppSelector } from '@/state/hooks';

/** Returns an http(s) link, which opens the app where it is installed and the web app elsewhere. */
export function useShareLink(workoutId: string): string {
  const { apiUrl } = useServices();
  const publicUrl = useAppSelector(selectServerInfo)?.publicUrl;
  const path = `/w/${workoutId}`;

  // In a browser `createURL` resolves against the page's origin. On a phone it gives the app's
  // own scheme, which a recipient without the app cannot open.
  return Platform.OS === 'web' && !publicUrl ? createURL(path) : (publicUrl ?? apiUrl) + path;
}
