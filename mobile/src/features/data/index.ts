export { Loaded } from './Loaded';
export { PagedList } from './PagedList';
export { refreshServerData, serverCache } from './server-cache';
export { loadNextPage, POLL_MS, usePagedQuery, useServerQuery, type PagedQuery } from './use-server-query';
export { useSettled } from './use-settled';
