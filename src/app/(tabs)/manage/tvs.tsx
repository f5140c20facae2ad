export { DisplaysScreen as default } from '@/features/management/displays/displays-screen';
