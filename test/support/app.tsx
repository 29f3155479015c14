import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { queries } from '@/src/infrastructure/state/queries';
import { store } from '@/src/infrastructure/state/store';

/** Starts the whole app at `url`, as after a cold start. Timers are fake from here on. */
export async function launchApp(url = '/') {
  store.dispatch(queries.util.resetApiState());
  const app = renderRouter('./app', { initialUrl: url });
  await screen.findByLabelText(/^(Add receipt|Beleg hinzufügen|Ajouter un reçu)$/, {
    includeHiddenElements: true,
  });
  return app;
}

/** Waits for the button of that name, then presses it. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  // Not the handler's own promise, which may wait for an answer to a dialog.
  await act(async () => void fireEvent.press(button));
}
