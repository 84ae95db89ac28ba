export { BuilderScreen as default } from '@/features/builder/BuilderScreen';
