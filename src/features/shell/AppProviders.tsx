import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { startApp } from '@/state/startApp';
import { createSetfolkStore } from '@/state/store';
import { ColorSchemeProvider } from '@/theme/ColorSchemeProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [store] = useState(() => createSetfolkStore(services));

  useEffect(() => {
    void store.dispatch(startApp());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ColorSchemeProvider>{children}</ColorSchemeProvider>
      </Provider>
    </ServicesContext>
  );
}
