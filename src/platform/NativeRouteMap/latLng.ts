import type { LatLng } from 'react-native-maps';
import type { Coordinate } from '@/types/coordinate';

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}
