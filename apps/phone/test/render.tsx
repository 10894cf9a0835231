import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Provider } from 'react-redux';
import { http } from '../src/api/http';
import { LocaleProvider } from '../src/components/LocaleProvider';
import { createStore } from '../src/store';
import { newId } from '../src/store/records';
import { beginSession } from '../src/store/session';
import { ThemeProvider } from '../src/theme/ThemeProvider';

/** Canned replies by "METHOD /path", each `[status, body]`. Anything else is unreachable. */
export function fakeServer(routes = {}) {
  http.defaults.adapter = async (config) => {
    const reply = routes[`${config.method.toUpperCase()} ${config.url}`];
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const [status, data] = typeof reply === 'function' ? reply(config) : reply;
    const response = { status, data, config, headers: {} };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
}

export const newSession = () => ({
  token: 'token',
  user: {
    id: newId(),
    email: 'owner@example.com',
    displayName: 'Camper 1000',
    isModerator: false,
    createdAt: new Date().toISOString(),
  },
});

/** A store with a new account open and no server in reach. */
export async function signedInStore() {
  fakeServer();
  const store = createStore();
  await store.dispatch(beginSession(newSession()));
  return store;
}

export function renderScreen(Component, { store = createStore(), params = {} } = {}) {
  const Stack = createStackNavigator();
  return render(
    <Provider store={store}>
      <ThemeProvider>
        <LocaleProvider>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="UnderTest" component={Component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </LocaleProvider>
      </ThemeProvider>
    </Provider>,
  );
}
