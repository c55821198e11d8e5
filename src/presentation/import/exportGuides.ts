import type { InstructionStep } from '../instructionStep';

export interface ExportGuide {
  name: string;
  summary: string;
  title: string;
  steps: readonly InstructionStep[];
  note: string;
}

const DOWNLOAD_STEP = ['Open the link in it on this phone, and save the ZIP without unpacking it.'];

export const EXPORT_GUIDES: readonly ExportGuide[] = [
  {
    name: 'Strava',
    summary: 'With names, descriptions and manual entries',
    title: 'From Strava',
    steps: [
      ['Sign in at ', { label: 'strava.com' }, ' in a browser. The Strava app has no export.'],
      ['Open ', { label: 'Settings' }, ', then ', { label: 'My Account' }, '.'],
      ['Find the download of your account, and choose ', { label: 'Request Your Archive' }, '.'],
      ['Wait for Strava’s email, which can take a few hours.'],
      DOWNLOAD_STEP,
    ],
    note: 'Requesting the archive doesn’t delete or change your account. Photos and saved routes aren’t imported.',
  },
  {
    name: 'Garmin Connect',
    summary: 'Your whole account, or one activity',
    title: 'From Garmin Connect',
    steps: [
      ['Sign in at ', { label: 'garmin.com/account' }, ' in a browser.'],
      ['Open ', { label: 'Data Management' }, ', then ', { label: 'Export Your Data' }, '.'],
      ['Request the export, and wait for Garmin’s email. It can take a few days.'],
      DOWNLOAD_STEP,
    ],
    note: 'For one activity, open it on the Garmin Connect website and choose Export File from its gear menu.',
  },
  {
    name: 'Apple Health',
    summary: 'Workouts with their routes and metrics',
    title: 'From Apple Health',
    steps: [
      ['Open ', { label: 'Health' }, ' on the iPhone that has your workouts.'],
      ['Tap your profile picture, then ', { label: 'Export All Health Data' }, '.'],
      ['Keep Health open until the export is ready.'],
      ['Save or send the ZIP to this phone.'],
    ],
    note: 'Only workouts are imported, with their heart rate, splits, power, cadence and running form. Reading several years of health data takes some minutes.',
  },
  {
    name: 'Another phone',
    summary: 'From a Lapwright backup',
    title: 'From another phone',
    steps: [
      ['Open Lapwright on the other phone.'],
      ['Open ', { label: 'Settings' }, ', then ', { label: 'Back up' }, '.'],
      ['Save or send the ZIP to this phone.'],
    ],
    note: 'This works between iPhone and Android too, with your names and notes.',
  },
  {
    name: 'Other apps',
    summary: 'COROS, Suunto, Polar, Runkeeper and more',
    title: 'From other apps',
    steps: [
      ['Look for ', { label: 'Export' }, ' in the app’s account settings, or on a workout.'],
      ['Choose ', { label: 'FIT' }, ' if you can: it holds the most. TCX and GPX work too.'],
      ['Save the files, or one ZIP of them, to this phone.'],
    ],
    note: 'The account exports of Polar, Fitbit, Samsung and Huawei have formats of their own. Export single workouts there.',
  },
];
