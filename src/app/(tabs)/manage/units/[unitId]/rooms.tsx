export { ServicePointsScreen as default } from '@/features/management/service-points/service-points-screen';
