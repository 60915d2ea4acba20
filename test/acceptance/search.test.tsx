import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { seedChapters } from '../fixtures/chapter-corpus';
import { createTestContext } from '../fixtures/seed-corpus';
import { enterText, pressControl, renderApp } from '../support/render-app';

describe('check 8, zero weight', () => {
  it.each(['Meaning', 'Meaning + words'])(
    'shows no chunk of a section at weight 0 in the mode "%s"',
    async (modeLabel) => {
      const context = await createTestContext();
      const { corpusId, sourceId } = await seedChapters(context);
      await renderApp(context, `/corpus/${corpusId}/search`);
      await pressControl(modeLabel, 'radio');
      await enterText('Search', 'otters hunting eels');
      await screen.findByRole('button', { name: /^Result 1: Otters hunt eels/ });

      act(() => router.navigate(`/source/${sourceId}`));
      await pressControl('Decrease weight of Otters');
      await screen.findByText('0.5×');
      await pressControl('Decrease weight of Otters');
      await screen.findByText('0×');
      act(() => router.back());

      expect(await screen.findByText('Top 2 of 2 chunks')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Otters hunt eels/ })).not.toBeOnTheScreen();
    },
  );
});
