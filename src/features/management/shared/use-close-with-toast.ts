export { useCloseWithToast } from '@/components/use-close-with-toast';
