import { AppError } from '../../domain/errors/app-error';
import type { AppStateMonitor } from '../services';
import { startForegroundTimeout } from './foreground-timeout';
import { STARTUP_REQUEST_ID, type EngineMethods, type EngineRequest, type EngineResponse } from './protocol';

/** A WebView or iframe that shows the engine page. */
export interface EngineFrame {
  sendRequest(request: EngineRequest): void;
  destroy(): void;
}

export interface EngineFrameListener {
  onMessage(message: string): void;
  /** The system has killed the frame's process. */
  onExit(): void;
}

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: unknown): void;
  cancelTimeout(): void;
}

// Must cover the slowest valid request: opening a large PDF whose cross-reference table needs rebuilding.
export const REQUEST_TIMEOUT_MS = 15_000;

/** Requests to one frame. A timeout or an exit destroys the frame and fails every request from then on. */
export class EngineChannel {
  /** Resolves when the page can take requests. */
  readonly started: Promise<unknown>;
  private readonly frame: EngineFrame;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private lastRequestId = STARTUP_REQUEST_ID;
  private failure: unknown = null;

  constructor(
    createFrame: (listener: EngineFrameListener) => EngineFrame,
    private readonly appState: AppStateMonitor,
  ) {
    this.frame = createFrame({
      onMessage: (message) => this.settleRequest(JSON.parse(message)),
      onExit: () => this.close(new AppError('pdf-engine-crashed', 'The process of the engine page exited')),
    });
    this.started = this.waitForResponse(STARTUP_REQUEST_ID, 'startup');
  }

  isOpen(): boolean {
    return this.failure === null;
  }

  async callMethod<Method extends keyof EngineMethods>(
    method: Method,
    ...parameters: Parameters<EngineMethods[Method]>
  ): Promise<Awaited<ReturnType<EngineMethods[Method]>>> {
    if (this.failure) throw this.failure;
    const id = ++this.lastRequestId;
    const response = this.waitForResponse(id, method);
    this.frame.sendRequest({ id, method, parameters });
    // The page implements EngineMethods, so the result has the method's return type.
    return (await response) as Awaited<ReturnType<EngineMethods[Method]>>;
  }

  close(failure: unknown): void {
    if (this.failure) return;
    this.failure = failure;
    this.frame.destroy();
    for (const id of this.pendingRequests.keys()) this.takeRequest(id)?.reject(failure);
  }

  private waitForResponse(id: number, requestName: string): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = startForegroundTimeout(this.appState, REQUEST_TIMEOUT_MS, () =>
        this.close(
          new AppError('pdf-engine-timeout', `No response to ${requestName} in ${REQUEST_TIMEOUT_MS} ms`),
        ),
      );
      this.pendingRequests.set(id, { resolve, reject, cancelTimeout });
    });
  }

  private settleRequest({ id, result, error }: EngineResponse): void {
    const request = this.takeRequest(id);
    if (error) request?.reject(new AppError(error.code, error.message));
    else request?.resolve(result);
  }

  private takeRequest(id: number): PendingRequest | undefined {
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    request?.cancelTimeout();
    return request;
  }
}
