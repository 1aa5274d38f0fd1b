// Hermes lacks Intl.supportedValuesOf, and the package's main entry depends on Intl.
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import dayjs from 'dayjs';

import { joinDetails } from './formatList';
import { matchesSearch } from './search';

/** @typedef {{ name: string, label: string, description?: string }} TimeZone */

const formatOffset = (offsetMinutes) => {
  const duration = dayjs('2000-01-01').add(Math.abs(offsetMinutes), 'minute').format('HH:mm');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${duration}`;
};

const TIME_ZONES = [
  { name: 'UTC', label: 'UTC', aliases: ['Etc/UTC'], keywords: ['GMT', 'universal'] },
  ...rawTimeZones.map((zone) => ({
    name: zone.name,
    label: `${zone.mainCities[0]}, ${zone.countryName}`,
    description: joinDetails([zone.alternativeName, formatOffset(zone.rawOffsetInMinutes)]),
    aliases: zone.group,
    keywords: [...zone.mainCities, zone.abbreviation, zone.group.join(' ').replaceAll('_', ' ')],
  })),
];

/**
 * Returns the listed zone that has the IANA `name` or its rules, or else a zone labelled `name`.
 *
 * @returns {TimeZone}
 */
export const findTimeZone = (name) =>
  TIME_ZONES.find((zone) => zone.name === name) ??
  TIME_ZONES.find((zone) => zone.aliases.includes(name)) ?? { name, label: name };

/**
 * Returns the zones that match by city, country, name or standard offset, label matches first.
 *
 * @returns {TimeZone[]}
 */
export const searchTimeZones = (query) => {
  const matches = TIME_ZONES.filter(({ name, label, description, keywords }) =>
    matchesSearch(query, [name, label, description, ...keywords]),
  );
  const countLabelWords = ({ label }) =>
    query.split(/\s+/).filter((word) => matchesSearch(word, [label])).length;
  return matches.sort((left, right) => countLabelWords(right) - countLabelWords(left));
};
