export { PickerScreen as default } from '@/features/builder/picker/PickerScreen';
