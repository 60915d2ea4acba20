import { router } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ExternalFile } from '../../platform/external-files';
import { useAppContext } from '../shared/AppContextProvider';

interface IncomingFilesValue {
  /** The files that other apps have sent and that have no corpus yet. */
  files: readonly ExternalFile[];
  /** Empties `files`. The caller must release the returned files. */
  takeFiles: () => ExternalFile[];
}

const IncomingFilesContext = createContext<IncomingFilesValue>({ files: [], takeFiles: () => [] });

export function useIncomingFiles(): IncomingFilesValue {
  return use(IncomingFilesContext);
}

/** Receives "Open in" files and opens the corpus picker. It wraps the navigator in the root layout. */
export function IncomingFilesProvider({ children }: { children: ReactNode }): ReactElement {
  const { incomingFiles } = useAppContext();
  // State alone would let two calls of takeFiles before a render return the same files.
  const untakenFilesRef = useRef<ExternalFile[]>([]);
  const [files, setFiles] = useState<readonly ExternalFile[]>([]);

  useEffect(
    () =>
      incomingFiles.subscribe((file) => {
        untakenFilesRef.current.push(file);
        setFiles([...untakenFilesRef.current]);
        router.navigate('/open-in');
      }),
    [incomingFiles],
  );

  const takeFiles = useCallback(() => {
    setFiles([]);
    return untakenFilesRef.current.splice(0);
  }, []);
  const value = useMemo(() => ({ files, takeFiles }), [files, takeFiles]);
  return <IncomingFilesContext value={value}>{children}</IncomingFilesContext>;
}
