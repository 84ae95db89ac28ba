export { UnknownAddressScreen as default } from '@/features/shell/UnknownAddressScreen';
