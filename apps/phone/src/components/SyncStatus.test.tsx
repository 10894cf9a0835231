import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { createStore } from '@/store';
import { photosChanged } from '@/store/photos/photosSlice';
import { syncChanged } from '@/store/syncSlice';
import { SyncLine } from './SyncStatus';

test('the status line counts photos until they are sent, but not those of an unsaved form', () => {
  const store = createStore();
  const change = (action) => act(() => void store.dispatch(action));
  const photo = { addedAt: 0, pitchId: 'pitch', isSent: false, refusal: null };
  const hold = (key, state) => change(photosChanged([{ ...photo, key, ...state }]));
  renderScreen(SyncLine, { store });

  change(syncChanged({ hasTried: true, waiting: 1 }));
  hold('queued');
  hold('refused', { refusal: 'Too large.' });
  hold('unsaved', { pitchId: null });
  expect(screen.getByText(/^1 change is waiting.* · 2 photos are waiting$/)).toBeOnTheScreen();

  change(syncChanged({ waiting: 0 }));
  hold('queued', { isSent: true });
  expect(screen.getByText('1 photo is waiting')).toBeOnTheScreen();

  hold('refused', { isSent: true });
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
