import type { Region } from '@taktline/core';
import { createRoot } from 'react-dom/client';
import { createSharedPhoneStore } from './createSharedPhoneStore';
import { fetchJson } from './fetchJson';
import './fonts.css';
import { API_PATH } from './proxyPaths';

/** The phone frame's iframe is narrow too, so it loads this page and gets the app. */
const wideWindowQuery = matchMedia('(min-width: 860px)');
wideWindowQuery.addEventListener('change', () => location.reload());

const region = await fetchJson<Region>(`${API_PATH}/region`);
const { createPage } = wideWindowQuery.matches
  ? await import('./page/createPage')
  : await import('./phone/createPage');
createRoot(document.getElementById('root')!).render(
  await createPage(region, createSharedPhoneStore(region)),
);
