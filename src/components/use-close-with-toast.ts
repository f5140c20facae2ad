import { useToast } from './toast';

/** Returns a function that closes a sheet and confirms its success with `message`. */
export function useCloseWithToast(onClose: () => void): (message: string) => void {
  const showToast = useToast();
  return (message) => {
    onClose();
    showToast({ tone: 'success', message });
  };
}
