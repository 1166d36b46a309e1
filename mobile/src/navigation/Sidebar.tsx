import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Inline, Tap, Words, type Glyph } from '../components';
import { VanMark } from '../features/account/VanMark';
import { useAccount } from '../features/account/use-account';
import { corners, extents, gaps, sheetByLook } from '../theme';

const PLACE_GLYPHS = {
  Home: 'grid-outline',
  Exceptions: 'alert-circle-outline',
  LiveMap: 'map-outline',
  Deliveries: 'cube-outline',
  Trips: 'git-branch-outline',
  Fleet: 'people-outline',
  Reports: 'bar-chart-outline',
  Settings: 'settings-outline',
} satisfies Record<string, Glyph>;

type SidebarPlace = keyof typeof PLACE_GLYPHS;

export const SIDEBAR_SCREENS = Object.keys(PLACE_GLYPHS) as SidebarPlace[];

/** The place that a record's screen belongs to. */
const PLACE_OF: Record<string, SidebarPlace> = {
  Delivery: 'Deliveries',
  DeliveryForm: 'Deliveries',
  Trip: 'Trips',
  TripPlanner: 'Trips',
  TripTrack: 'Trips',
  VehicleForm: 'Fleet',
  PersonForm: 'Fleet',
  Password: 'Settings',
};

interface SidebarProps {
  frontScreen: string;
  onOpen: (place: SidebarPlace) => void;
}

export function Sidebar({ frontScreen, onOpen }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { user, company } = useAccount();
  const current = PLACE_OF[frontScreen] ?? frontScreen;
  return (
    <SafeAreaView role="navigation" aria-label={t('common.places.menu')} style={sheet.sidebar}>
      <Inline gap="snug" style={sheet.head}>
        <VanMark size={36} />
        <Words kind="heading" numberOfLines={2} style={sheet.rest}>
          {company?.name}
        </Words>
      </Inline>
      <ScrollView contentContainerStyle={sheet.places}>
        {SIDEBAR_SCREENS.map((place) => {
          const here = place === current;
          return (
            <Tap
              key={place}
              aria-current={here ? 'page' : undefined}
              onPress={() => onOpen(place)}
              style={[sheet.place, here && sheet.here]}
            >
              <Icon name={PLACE_GLYPHS[place]} tone={here ? 'violet' : 'soft'} />
              <Words kind={here ? 'strong' : 'plain'} tone={here ? 'violet' : undefined}>
                {t(`common.places.${place}`)}
              </Words>
            </Tap>
          );
        })}
      </ScrollView>
      <View style={sheet.foot}>
        <Words kind="strong" numberOfLines={1}>
          {user.name}
        </Words>
        <Words kind="note" tone="soft" numberOfLines={1}>
          {user.email}
        </Words>
      </View>
    </SafeAreaView>
  );
}

const useSheet = sheetByLook(({ paints, tones }) => ({
  sidebar: { width: extents.sidebar, borderRightWidth: 1, borderColor: paints.hairline, backgroundColor: paints.panel },
  head: { minHeight: extents.topBar, paddingHorizontal: gaps.gutter },
  rest: { flex: 1 },
  places: { gap: gaps.hair, padding: gaps.snug },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.snug,
    paddingHorizontal: gaps.snug,
    borderRadius: corners.control,
  },
  here: { backgroundColor: tones.violet.wash },
  foot: { padding: gaps.gutter, borderTopWidth: 1, borderColor: paints.hairline },
}));
