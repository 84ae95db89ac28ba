export { HomeTabs as default } from '@/features/shell/HomeTabs';
