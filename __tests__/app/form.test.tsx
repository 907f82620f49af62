import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import * as z from 'zod';
import {Provider} from 'react-redux';
import {instant, requiredText} from '../../contract/fields.ts';
import {
  DateTimeField,
  Form,
  NumberField,
  TextField,
  useEndpointForm,
} from '../../src/components/form';
import {FeedbackProvider} from '../../src/context/feedback';
import {chooseLanguage} from '../../src/context/language';
import {ThemeProvider} from '../../src/context/theme';
import {store} from '../../src/store';
import {ApiError} from '../../src/services/api-error';

jest.mock('../../src/store/session', () => ({
  useMembership: () => ({time_zone: 'Europe/Istanbul'}),
}));

const schema = z.object({
  title: requiredText(20),
  days: z.number().optional(),
  note: requiredText(20).nullable(),
  due_at: instant.nullable(),
});

const Stack = createNativeStackNavigator();

/** The phone's version of a form, above a screen to go back to. */
function show(save) {
  let goBack;
  function Example({navigation}) {
    const form = useEndpointForm(schema, {title: '', note: '', due_at: null});
    const {control} = form;
    goBack = navigation.goBack;
    return (
      <Form form={form} onSubmit={values => save(values, navigation)}>
        <TextField control={control} name="title" label="Title" />
        <NumberField control={control} name="days" label="Days" />
        <TextField control={control} name="note" label="Note" />
        <DateTimeField control={control} name="due_at" label="Due" />
      </Form>
    );
  }
  chooseLanguage('en');
  render(
    <Provider store={store}>
      <ThemeProvider>
        <FeedbackProvider>
          <NavigationContainer
            initialState={{routes: [{name: 'Below'}, {name: 'Example'}]}}>
            <Stack.Navigator>
              <Stack.Screen name="Below">{() => null}</Stack.Screen>
              <Stack.Screen name="Example" component={Example} />
            </Stack.Navigator>
          </NavigationContainer>
        </FeedbackProvider>
      </ThemeProvider>
    </Provider>,
  );
  return () => act(async () => goBack());
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

beforeAll(() => jest.useFakeTimers());

test('checks the input, then saves it and leaves without a question', async () => {
  const save = jest.fn((_, navigation) => navigation.goBack());
  show(save);
  await type('Days', '1,x');
  await press('Save');
  screen.getByText('This is required.');
  screen.getByText('Enter a number.');
  expect(save).not.toHaveBeenCalled();

  await type('Title', 'Pump');
  await type('Days', '1,5');
  await press('Due');
  const picker = screen.UNSAFE_getByProps({display: 'inline'});
  await act(async () =>
    picker.props.onValueChange({}, new Date(2027, 2, 8, 23, 30)),
  );
  await press('Done');
  await press('Save');
  expect(save.mock.calls.map(([values]) => values)).toEqual([
    {title: 'Pump', days: 1.5, note: null, due_at: '2027-03-08T15:00:00.000Z'},
  ]);
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test.each([
  [{title: 'Already taken.'}, 'Already taken.'],
  [{unseen: 'Not valid.'}, 'The whole reason.'],
  [undefined, 'The whole reason.'],
])(
  'shows a refusal with the fields %j and keeps the text',
  async (fields, shown) => {
    show(() =>
      Promise.reject(
        new ApiError(
          'refused',
          {code: 'x', message: 'The whole reason.', fields},
          422,
        ),
      ),
    );
    await type('Title', 'Pump');
    await press('Save');
    screen.getByText(shown);
    screen.getByDisplayValue('Pump');
  },
);

test('asks before typed text is lost', async () => {
  const goBack = show(jest.fn());
  await type('Title', 'Pump');
  await goBack();
  await press('Keep editing');
  screen.getByDisplayValue('Pump');
  await goBack();
  await press('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});
