import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { queryClient } from './api/lists';
import { Console } from './Console';
import './i18n';
import './styles/index.css';

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Router hook={useHashLocation}>
      <Console />
    </Router>
  </QueryClientProvider>,
);
