export { UnitDetailsScreen as default } from '@/features/management/units/unit-details-screen';
