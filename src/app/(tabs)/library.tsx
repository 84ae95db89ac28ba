import { Screen } from '@/components/ui/Screen';

export default function LibraryTab() {
  return <Screen title="Library">{null}</Screen>;
}
