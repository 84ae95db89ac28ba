import { Screen } from '@/components/ui/Screen';

export default function DiscoverTab() {
  return <Screen title="Discover">{null}</Screen>;
}
