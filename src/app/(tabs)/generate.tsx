export { GenerateScreen as default } from '@/features/generator/GenerateScreen';
