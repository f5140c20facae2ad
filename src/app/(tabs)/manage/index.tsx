export { ManageHomeScreen as default } from '@/features/management/home/manage-home-screen';
