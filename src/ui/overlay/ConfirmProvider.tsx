import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet, SheetBody } from './Sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Returns a function that asks a question in a sheet and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmOptions & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet isVisible title={request.title} onClose={() => settleRequest(false)}>
          <SheetBody
            footer={
              <>
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'accent'}
                  onPress={() => settleRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  variant="muted"
                  onPress={() => settleRequest(false)}
                />
              </>
            }
          >
            <Text preset="secondary" color="textSecondary">
              {request.message}
            </Text>
          </SheetBody>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
