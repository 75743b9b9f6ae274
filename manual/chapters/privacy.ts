import { type Chapter, points, topic } from '../markup';

export const privacy: Chapter = {
  id: 'privacy',
  title: 'Privacy',
  summary: 'Nothing collected, nothing shared',
  body: [
    '<p>Tasselhand collects no data and shares none. It has no account and needs no internet.</p>',
    points(
      'Your bars and their settings are saved on this phone. The app sends settings only to your bar.',
      'Android may ask for Location so that Bluetooth can find the bar. The app never reads where you are.',
      'Removing the app removes its settings from the phone. Save a backup first.',
      'A backup or a Link check report leaves the phone only when you send it. The report holds your bars’ names, the device’s id, alerts and traffic.',
    ),
    topic(
      'Typeface',
      'Barlow, © 2017 The Barlow Project Authors, is used under the SIL Open Font License 1.1.',
    ),
  ].join(''),
};
