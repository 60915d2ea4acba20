import { screen } from '@testing-library/react-native';
import { createNodeOnnxRuntime } from '../../../scripts/node-adapters/node-onnx-runtime';
import { createTestServices } from '../../../test/fakes/test-services';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { createOnnxEmbedder } from '../../domain/embedding/onnx-embedder';
import { AppError } from '../../domain/errors/app-error';
import type { Services } from '../../platform/services';
import { createAppContext } from '../../use-cases/app-context';

const embedder = createOnnxEmbedder(createNodeOnnxRuntime());
const unsupportedPdfEngine = {
  withDocument: () => Promise.reject(new AppError('pdf-engine-unsupported', 'WebAssembly is not defined')),
};

async function runChecks(overrides: Partial<Services> = {}) {
  const services = createTestServices({ embedder, ...overrides });
  await renderApp(await createAppContext(services), '/settings/device-check');
  await pressControl('Run checks');
  return services;
}

describe('Check this phone', () => {
  it('shows the result and the time of each check', async () => {
    await runChecks();

    await screen.findByText('Everything works');
    expect(screen.getAllByText('Passed')).toHaveLength(5);
    expect(screen.getAllByText(/\d ms$/)).toHaveLength(5);
  });

  it('marks the check that is running', async () => {
    let finishPdfCheck = () => {};
    const pendingPdfCheck = new Promise<never>((_resolve, reject) => (finishPdfCheck = reject));
    await runChecks({ pdfEngine: { withDocument: () => pendingPdfCheck } });

    expect(await screen.findByRole('progressbar', { name: 'Checking PDF reader' })).toBeOnTheScreen();
    expect(screen.getAllByText('Passed')).toHaveLength(4);

    finishPdfCheck();
    await screen.findByRole('button', { name: 'Run again' });
  });

  it('explains a failed check', async () => {
    await runChecks({ pdfEngine: unsupportedPdfEngine });

    expect(await screen.findByRole('alert', { name: '1 check failed' })).toBeOnTheScreen();
    expect(screen.getByText(/Lockdown Mode/)).toBeOnTheScreen();
  });

  it('copies the technical message of a failure', async () => {
    const { clipboard } = await runChecks({ pdfEngine: unsupportedPdfEngine });

    await pressControl('Copy results');

    expect(clipboard.copiedTexts[0]).toMatch(
      /PDF reader: failed in .* ms\n {2}AppError: WebAssembly is not defined$/,
    );
  });
});
