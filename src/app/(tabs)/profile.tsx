import { Screen } from '@/components/ui/Screen';

export default function ProfileTab() {
  return <Screen title="Profile">{null}</Screen>;
}
