import { colorsByScheme, type ColorScheme } from '@dog-walker/design/tokens.ts';
import type { MapStyleElement } from 'react-native-maps';

export const terrainColors = {
  light: { land: '#E9EEE2', park: '#CFE5C2', road: '#FFFFFF', water: '#BFDCEB' },
  dark: { land: '#19211D', park: '#1D3A2D', road: '#2D3933', water: '#16303D' },
};

function buildMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { land, park, road, water } = terrainColors[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colorsByScheme[scheme].textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const googleMapStyles: Record<ColorScheme, MapStyleElement[]> = {
  light: buildMapStyle('light'),
  dark: buildMapStyle('dark'),
};
