import type { MapStyleElement } from 'react-native-maps';
import { mapColors } from '@/constants/map-colors';

/** For Google Maps on Android. Apple Maps follows `userInterfaceStyle` instead. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.city }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.streetLabel }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.labelHalo }] },
  {
    featureType: 'administrative.locality',
    elementType: 'labels.text.fill',
    stylers: [{ color: mapColors.townLabel }],
  },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.lane }] },
  { featureType: 'road.arterial', elementType: 'geometry', stylers: [{ color: mapColors.avenue }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapColors.ring }] },
  { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: mapColors.railway }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
