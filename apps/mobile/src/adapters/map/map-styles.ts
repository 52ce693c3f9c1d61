import type { MapStyleElement } from 'react-native-maps';
import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/theme';

// Points of interest keep their labels, because riders and drivers find each other by landmarks.
function createMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.surface }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -60 }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.textMuted }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.fill',
      stylers: [{ color: colors.mapBlock }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.disabled }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapStreet }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.mapHighway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.disabled }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}

/** The light theme needs a style too: react-native-maps keeps the previous style when the prop is removed. */
export const MAP_STYLES: Record<ThemeName, MapStyleElement[]> = {
  light: createMapStyle(THEME_COLORS.light),
  dark: createMapStyle(THEME_COLORS.dark),
};
