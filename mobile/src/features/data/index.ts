export { Loaded } from './Loaded';
export { NextPage } from './NextPage';
export { PagedList } from './PagedList';
export { refreshServerData, serverCache } from './server-cache';
export { useHasAny } from './use-has-any';
export { POLL_MS, usePagedQuery, useServerQuery, type PagedQuery } from './use-server-query';
export { useSettled } from './use-settled';
