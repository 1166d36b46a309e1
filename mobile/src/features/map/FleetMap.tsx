import type { ServerInfo } from '@fleet/domain/wire/accounts';
import type { ReactElement } from 'react';
import { GeoMap, type GeoMapProps } from '../../components/map/GeoMap';
import { useServerQuery } from '../data';

/** The map, over the streets of this server's operator. */
export function FleetMap(props: Omit<GeoMapProps, 'tileUrl'>): ReactElement {
  return <GeoMap {...props} tileUrl={useServerQuery<ServerInfo>('/server').data?.mapTileUrl} />;
}
