export { NewUnitScreen as default } from '@/features/management/units/unit-details-screen';
