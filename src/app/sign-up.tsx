export { HomeRedirect as default } from '@/features/auth/HomeRedirect';
