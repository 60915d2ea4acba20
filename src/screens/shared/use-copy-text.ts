import { useToast } from '../../ui/overlay/ToastProvider';
import { useAppContext } from './AppContextProvider';

/** Returns a function that copies `text` and shows `confirmation` in a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = useAppContext();
  const showToast = useToast();
  return (text, confirmation) => {
    clipboard.copyText(text).then(
      () => showToast({ message: confirmation }),
      () => showToast({ message: 'This could not be copied.', isError: true }),
    );
  };
}
