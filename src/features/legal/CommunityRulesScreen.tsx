import { TextPage } from './TextPage';

const SECTIONS = [
  {
    title: 'Keep it safe',
    text: "Share workouts that you'd give a friend. No dangerous challenges, drug advice or medical claims. Nothing in Setfolk is medical advice: if something hurts, stop.",
  },
  {
    title: 'Keep it decent',
    text: 'No hate, harassment or sexual content in usernames, workout names, descriptions or photos.',
  },
  {
    title: 'Keep it yours',
    text: "Post only photos and programmes that you have the right to share, and no photos of people who haven't agreed. No spam or advertising.",
  },
  {
    title: 'If someone breaks the rules',
    text: 'Report the workout from its page, or block its author. Trainers review reports and can hide a workout from Discover.',
  },
];

export function CommunityRulesScreen() {
  return <TextPage title="Community rules" sections={SECTIONS} />;
}
