import { zodResolver } from '@hookform/resolvers/zod';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Text } from 'react-native';
import { z } from 'zod';
import { Button } from '../../src/components/Button';
import { ChoiceSheet } from '../../src/components/ChoiceSheet';
import { ConfirmSheet } from '../../src/components/ConfirmSheet';
import { CrashBoundary } from '../../src/components/CrashBoundary';
import { FloatingTabBar } from '../../src/components/FloatingTabBar';
import { FormTextField } from '../../src/components/FormTextField';
import { NoticeHost } from '../../src/components/Notice';
import { showNotice } from '../../src/store/notice';
import { Page } from '../../src/components/Page';
import { PageBannerContext } from '../../src/components/Page/PageBannerContext';
import { PageList } from '../../src/components/PageList';
import { Skeleton, SkeletonRows } from '../../src/components/Skeleton';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());

test('a refused field says why, aloud too, until it is put right', async () => {
  const save = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(z.object({ password: z.string().min(8) })),
      defaultValues: { password: '' },
    });
    return (
      <>
        <FormTextField
          password
          control={control}
          name="password"
          label="Password"
          errorText="Troppo corta"
        />
        <Button label="Salva" onPress={handleSubmit(values => save(values))} />
      </>
    );
  }
  render(<Form />);
  press('button', 'Salva');
  await pass(10);
  expect(screen.getByRole('alert')).toHaveTextContent('Troppo corta');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Troppo corta',
  );

  press('button', 'Mostra la password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'abbastanza');
  press('button', 'Salva');
  await pass(10);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(save.mock.calls).toEqual([[{ password: 'abbastanza' }]]);
});

test('a confirmation ignores a second tap as it slides away', async () => {
  const props = {
    title: 'Consegni?',
    confirmLabel: 'Consegna',
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
  render(<ConfirmSheet visible {...props} />);
  await pass(300);
  press('button', 'Consegna');
  screen.rerender(<ConfirmSheet visible={false} {...props} />);
  press('button', 'Consegna');
  expect(props.onConfirm).toHaveBeenCalledTimes(1);
});

test('a choice is found by its detail, whatever the case and accents', () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const options = [
    { value: 'ped', label: 'Pediatria' },
    { value: 'end', label: 'Endocrinologia', detail: 'obesità' },
  ];
  render(
    <ChoiceSheet
      visible
      searchable
      title="Scuola"
      options={options}
      value="ped"
      {...handlers}
    />,
  );
  expect(screen.getByRole('radio', { name: 'Pediatria' })).toBeChecked();
  fireEvent.changeText(screen.getByRole('searchbox'), ' OBESITA');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  press('radio', 'Endocrinologia');
  expect(handlers.onChange).toHaveBeenCalledWith('end');
  expect(handlers.onClose).toHaveBeenCalled();
});

test('a new notice replaces the last one, and gets its own full time', async () => {
  render(<NoticeHost />);
  act(() => showNotice('Prima'));
  await pass(3000);
  act(() => showNotice('Seconda', 'correct'));
  await pass(3000);
  expect(screen.getByRole('alert')).toHaveTextContent('Seconda');
  await pass(1000);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the tab bar opens each page, under the shared banner', async () => {
  const Tabs = createBottomTabNavigator();
  const Loading = () => (
    <Page>
      <Skeleton>
        <SkeletonRows />
      </Skeleton>
    </Page>
  );
  const List = () => (
    <Page scroll={false}>
      <PageList
        data={['Riga']}
        renderItem={({ item }) => <Text>{item}</Text>}
      />
    </Page>
  );
  render(
    <PageBannerContext value={<Text>Offline</Text>}>
      <NavigationContainer>
        <Tabs.Navigator
          screenOptions={{ headerShown: false }}
          tabBar={props => <FloatingTabBar {...props} />}
        >
          <Tabs.Screen
            name="First"
            options={{ title: 'Esercizi' }}
            component={Loading}
          />
          <Tabs.Screen
            name="Second"
            options={{ title: 'Revisione' }}
            component={List}
          />
        </Tabs.Navigator>
      </NavigationContainer>
    </PageBannerContext>,
  );
  expect(
    screen.getByRole('progressbar', { name: 'Caricamento in corso' }),
  ).toBeOnTheScreen();
  press('button', 'Revisione');
  await pass(100);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Revisione',
  );
  expect(screen.getByText('Riga')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a crash outside every provider offers to try again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Di nuovo qui</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  press('button', 'Riprova');
  expect(screen.getByText('Di nuovo qui')).toBeOnTheScreen();
  logged.mockRestore();
});
