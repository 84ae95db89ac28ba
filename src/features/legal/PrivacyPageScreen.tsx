import { TextPage } from './TextPage';

const SECTIONS = [
  {
    title: 'What we store',
    text: 'Your e-mail address, username and a one-way hash of your password. Your workouts and their photos, saves, starred exercises and finished workouts. What you send, report and block. Location and other details are removed from photos.',
  },
  {
    title: 'Who can see it',
    text: 'Other members never see your e-mail address or your calendar. They can look up your username. A workout appears in Discover only when both it and your profile are public. Anyone with the link to a workout can view it and its photo, even if it is private. Trainers see a workout that has been reported.',
  },
  {
    title: 'On this device',
    text: "Setfolk keeps a copy of your library and calendar so that it works without a signal. Signing out removes that copy. Drafts, generator choices and changes that haven't synced stay until you sign in again.",
  },
  {
    title: 'Crash reports and logs',
    text: 'The phone app sends crash and error reports to Firebase Crashlytics, a Google service, with your account id and technical details of the phone. The server sees your IP address and uses it to limit abuse. There are no adverts and no analytics, and nothing is sold.',
  },
  {
    title: 'Deleting your account',
    text: "You can delete your account under Profile, Account. That removes everything listed under “What we store” at once. We keep only the random ids of your workouts, and other members keep their own history of doing them. Server backups hold your data until they're replaced.",
  },
];

export function PrivacyPageScreen() {
  return <TextPage title="Privacy" sections={SECTIONS} />;
}
