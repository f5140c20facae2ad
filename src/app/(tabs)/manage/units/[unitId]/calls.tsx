export { CallsScreen as default } from '@/features/management/calls/calls-screen';
