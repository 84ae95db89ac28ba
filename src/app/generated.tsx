export { GeneratedScreen as default } from '@/features/generator/GeneratedScreen';
