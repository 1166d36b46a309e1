import type { ServerInfo } from '@fleet/domain/wire/accounts';
import type { ReactElement } from 'react';
import { GeoMap, type GeoMapProps } from '../../components/map/GeoMap';
import { useServerQuery } from '../data';

/** The map, over the streets of this server's operator. */
export function FleetMap(props: Omit<GeoMapProps, 'tiles'>): ReactElement {
  const server = useServerQuery<ServerInfo>('/server').data;
  return <GeoMap {...props} tiles={server && { url: server.mapTileUrl, credit: server.mapTileCredit }} />;
}
