import { Screen } from '@/components/ui/Screen';

export default function GenerateTab() {
  return <Screen title="Generate">{null}</Screen>;
}
