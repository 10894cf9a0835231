import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import { List } from './List';

const never = new Promise(() => undefined);
const Stall = () => use(never);
const few = [{ name: 'Avon' }];
const more = [...few, { name: 'Bled' }, { name: 'Como' }];

test('a list keeps its rows when a render that would lengthen it is abandoned', async () => {
  let lengthen, rename;
  function Page() {
    'use no memo';
    const [data, setData] = useState(few);
    const [prefix, setPrefix] = useState('');
    [lengthen, rename] = [() => setData(more), setPrefix];
    return (
      <Suspense>
        <List
          data={data}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <Text>{prefix + item.name}</Text>}
        />
        {data === more && <Stall />}
      </Suspense>
    );
  }
  render(<Page />);
  await screen.findByText('Avon');

  await act(async () => startTransition(lengthen));
  await act(async () => rename('Camp '));
  expect(screen.getByText(/^Camp /)).toHaveTextContent('Camp Avon');
});
