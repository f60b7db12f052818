import { getCalendars, getLocales } from 'expo-localization';

export const locale = getLocales()[0].languageTag;

export const timeZone = getCalendars()[0].timeZone ?? undefined;
