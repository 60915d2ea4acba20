import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import type { AppContext } from '../../use-cases/app-context';

const AppReactContext = createContext<AppContext | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through mutations, which invalidate it. With gcTime 0 a screen that opens reads
      // the database again, so a form never starts from outdated values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppContextProvider({
  context,
  children,
}: {
  context: AppContext;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppReactContext>
  );
}

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}
