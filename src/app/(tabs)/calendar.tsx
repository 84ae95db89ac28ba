import { Screen } from '@/components/ui/Screen';

export default function CalendarTab() {
  return <Screen title="Calendar">{null}</Screen>;
}
