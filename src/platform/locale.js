import { uses24HourClock } from 'react-native-localize';

export const locale = { uses24HourClock: () => uses24HourClock() };
