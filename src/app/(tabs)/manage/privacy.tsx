export { PrivacyScreen as default } from '@/features/management/privacy/privacy-screen';
