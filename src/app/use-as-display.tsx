export { UseAsDisplayScreen as default } from '@/features/pairing/use-as-display-screen';
