// Passes a place, a number or an address to the app that the phone has for it.
import type { Position } from '@caravan/schema';
import { Linking, Platform } from 'react-native';

/** By coordinates, since a maps app that searches for the name may find another site. */
function directionsLink({ lat, lon, name }: Position & { name: string }): string {
  const at = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Brackets end the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  if (Platform.OS === 'android') return `geo:${at}?q=${at}(${label})`;
  if (Platform.OS === 'ios') return `maps://?daddr=${at}&dirflg=d`;
  // A browser cannot tell whether a maps app is there to take a link.
  return `https://www.openstreetmap.org/directions?to=${at}`;
}

/** "+49 (0)30" is dialled without the zero. */
const dialled = (phone: string) => phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '');

/** Each rejects if no app takes it. */
export const handOver = {
  navigate: (place: Position & { name: string }) => Linking.openURL(directionsLink(place)),
  call: (phone: string) => Linking.openURL(`tel:${dialled(phone)}`),
  browse: (address: string) => Linking.openURL(address),
};
