export { Loaded } from './Loaded';
export { PagedList } from './PagedList';
export { refreshServerData, serverCache } from './server-cache';
export { loadNextPage, usePagedQuery, useServerQuery, type PagedQuery } from './use-server-query';
export { useSettled } from './use-settled';
