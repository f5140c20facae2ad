export { UnitScreen as default } from '@/features/management/units/unit-screen';
