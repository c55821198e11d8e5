import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';

export const PRIVACY_SUMMARY =
  'Lapwright has no account, server, advertising or analytics. Its developer never receives your data.';

/** docs/store-listing.md holds the same text for the app stores. */
export const PRIVACY_POLICY = [
  {
    topic: 'reading',
    title: 'What Lapwright reads',
    paragraphs: [
      'With your permission, it reads your workouts from Apple Health or Health Connect: their routes, heart rate, distance, active and resting energy, steps, wheelchair pushes, cadence, power, speed, elevation and floors. On iPhone it also reads running form, strokes, water temperature, depth and effort.',
      'It uses them only to show, check, fix and export your workouts. It reads a file only when you choose it, and never asks for your current location.',
    ],
  },
  {
    topic: 'saving',
    title: 'What it saves',
    paragraphs: [
      'It writes the same types to Apple Health or Health Connect when you save, import or restore a workout. Health Connect also gets that workout’s name and notes. Other apps that you allow there can read what it saved. It can delete only what it wrote.',
    ],
  },
  {
    topic: 'storage',
    title: 'What it keeps on your phone',
    paragraphs: [
      `When you replace or delete a workout, it keeps a safety copy for at least ${RESTORE_DAY_COUNT} days after the original is gone, and erases it when you use the app later. These copies are left out of your phone’s backups.`,
      'While it imports, changes or backs up many workouts, it keeps the files that you chose or that it makes, and a list of the workouts. They are left out of your phone’s backups too, and are erased by the time you tap Done. On Android, a file that you shared stays until Lapwright next starts.',
      'It also keeps your settings, the names and notes of your workouts, and the times of those you saved, fixed or dismissed. Other apps can’t read Lapwright’s own storage.',
    ],
  },
  {
    topic: 'sharing',
    title: 'What leaves your phone',
    paragraphs: [
      'Only what you export or share, and only to where you send it. Of these files, only a backup has your notes. Your data is never sold, used for advertising or passed to anyone else.',
      'Maps come from Apple or Google, who can see which area a map shows. They don’t receive your route.',
    ],
  },
  {
    topic: 'control',
    title: 'Your choices',
    paragraphs: [
      'You can turn access off at any time in Apple Health or Health Connect, and erase the safety copies under Settings → Restore workouts.',
      'Removing the app erases all that it keeps. Workouts that you saved stay in Apple Health or Health Connect until you delete them there.',
      'For questions, write to the developer at the address on the app’s App Store or Google Play page.',
    ],
  },
] as const;

export type PrivacyTopic = (typeof PRIVACY_POLICY)[number]['topic'];
