export { ScreenContentScreen as default } from '@/features/management/units/screen-content-screen';
