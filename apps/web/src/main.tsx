/* eslint-disable perfectionist/sort-imports -- Zod is set up before any schema is made. */
import './without-eval';
import './styles.css';
import { ApiClient } from '@shellhaul/sync/api-client';
import { getDefaultStore } from 'jotai';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app';
import { Visit } from './pairing/visit';

const visit = new Visit(new ApiClient({ serverUrl: '' }), getDefaultStore());
void visit.begin();

createRoot(document.getElementById('root')!).render(<StrictMode><App visit={visit} /></StrictMode>);
